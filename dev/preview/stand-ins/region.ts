import type { Region } from '@betimes/shared/format';
import { remembered } from '@betimes/shared/remembered';
import { getCurrencies } from 'react-native-localize';
import { usePhone } from '../phone/state';

/** The regions that the panel offers besides the browser's own, each with its currency. */
export const OFFERED_REGIONS: Record<string, string> = {
  'en-US': 'USD',
  'en-GB': 'GBP',
  'en-IN': 'INR',
  'de-DE': 'EUR',
  'fr-FR': 'EUR',
  'pt-BR': 'BRL',
  'ja-JP': 'JPY',
};

export const regionOf = remembered((locale: string): Region => ({
  locale,
  currency: OFFERED_REGIONS[locale] ?? getCurrencies()[0] ?? 'USD',
  decimalSeparator:
    new Intl.NumberFormat(locale).formatToParts(0.5).find(({ type }) => type === 'decimal')
      ?.value ?? '.',
  uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
}));

export const region = (): Region => regionOf(usePhone.getState().locale ?? navigator.language);
