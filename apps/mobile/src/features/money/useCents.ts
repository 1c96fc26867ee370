import { fromCents } from '@betimes/shared/money';
import { useFormat } from '../../store/services';

/** Writes sums of a currency as the phone's region does. */
export function useCents(): (cents: number, currency: string) => string {
  const format = useFormat();
  return (cents, currency) => format.money(fromCents(cents), currency);
}
