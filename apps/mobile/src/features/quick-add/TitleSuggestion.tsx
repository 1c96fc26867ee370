import { TYPE_NAMES } from '@betimes/shared/item/kinds';
import type { Reading } from '@betimes/shared/quick-add/readText';
import { dotted, perPeriod } from '@betimes/shared/words';
import { useEffect, useState } from 'react';
import { Notice } from '../../components/Cards';
import { useFormat, useLive, useServices, useToday } from '../../store/services';
import { read } from './fill';

// Loading the reader stalls the phone for a moment, so a title of one or two plain words doesn't.
const WORTH_READING = /\d|\s\S+\s|\s\S*(day|morrow|night|week|month|year)/i;

/** Offers to fill in the form when the title reads like "hulu trial 30 days then 17.99/mo". */
export function TitleSuggestion({
  title,
  onAccept,
}: {
  title: string;
  onAccept(reading: Reading): void;
}) {
  const services = useServices();
  const format = useFormat();
  const today = useToday();
  const phoneCurrency = useLive((state) => state.region.currency);
  const [reading, setReading] = useState<Reading | null>(null);
  const couldHoldDate = WORTH_READING.test(title.trim());

  useEffect(() => {
    if (!couldHoldDate) return;
    let isCurrent = true;
    // The owner didn't ask for this, so a text that can't be read just gets no suggestion.
    void read(services, title)
      .catch(() => null)
      .then((result) => isCurrent && setReading(result));
    return () => {
      isCurrent = false;
    };
  }, [services, title, couldHoldDate]);

  if (!couldHoldDate || !reading?.deadlineDate) return null;
  const { type, amount, currency, period, deadlineDate } = reading;
  const price =
    amount !== null &&
    `${format.money(amount, currency ?? phoneCurrency)} ${perPeriod(period ?? 'none')}`.trim();
  return (
    <Notice
      icon="sparkles"
      title={dotted(reading.title, type && TYPE_NAMES[type]) || 'Suggestion'}
      body={dotted(format.day(deadlineDate, today), price)}
      action={{ label: 'Fill in', onPress: () => onAccept(reading) }}
    />
  );
}
