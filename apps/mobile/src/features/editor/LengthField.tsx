import { lengthBetween, type Length } from '@betimes/shared/calendar';
import { LIMITS } from '@betimes/shared/limits';
import { lengthName } from '@betimes/shared/words';
import { Chip, ChipGroup } from '../../components/Chip';
import { askLength } from '../../components/overlays/askNumber';
import { Section } from '../../components/Section';
import { useFormat, useToday } from '../../store/services';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { chargeOf, withLength } from './draft';
import type { Form } from './form';
import { USUAL_LENGTHS, usualLengthBetween } from './usualLengths';

export function LengthField({ form: { draft, update } }: { form: Form }) {
  const today = useToday();
  const format = useFormat();
  const title = KIND_LOOKS[draft.type].length;
  const start = draft.startDate ?? today;
  const charge = chargeOf(draft);
  const current = usualLengthBetween(draft.type, start, charge);
  const apply = (length: Length) => update((latest) => withLength(latest, length, today));

  async function askOther() {
    const initial =
      charge && charge > start ? lengthBetween(start, charge) : { unit: 'days' as const };
    const length = await askLength(title, {
      units: ['days', 'months', 'years'],
      most: LIMITS.lengthCount,
      initial,
    });
    if (length) apply(length);
  }

  return (
    <Section title={`${title}, from ${start === today ? 'today' : format.date(start, today)}`}>
      <ChipGroup>
        {USUAL_LENGTHS[draft.type].map((length) => (
          <Chip
            key={lengthName(length)}
            text={lengthName(length)}
            selected={length === current}
            onPress={() => apply(length)}
          />
        ))}
        <Chip
          text="Other"
          label="Other length"
          selected={!current && draft.length !== null}
          onPress={askOther}
        />
      </ChipGroup>
    </Section>
  );
}
