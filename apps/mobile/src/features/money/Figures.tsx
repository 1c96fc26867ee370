import { CHART_MONTHS } from '@betimes/shared/spending/spans';
import { space } from '@betimes/theme';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Rows';
import { Footnote, Section } from '../../components/Section';
import { useRouter } from '../../store/routes';
import { ShareRow } from './AmountRow';
import { ChargesChart } from './ChargesChart';
import { FigureTile, LeadFigure } from './FigureCards';
import type { Overview } from './overview';
import { useCents } from './useCents';
import { FIGURE_WORDS, savingsSummary } from './words';

const HOW_TO_SAVE =
  'Tap “I cancelled” or “I returned it” on a deadline, and its price counts here.';

/** All that there is to say about one currency. */
export function Figures({ overview }: { overview: Overview }) {
  const router = useRouter();
  const money = useCents();
  const { currency, saved, months, largest } = overview;
  const figure = (show: 'saved' | 'atStake' | 'monthly' | 'yearly') => ({
    name: FIGURE_WORDS[show].name,
    amount: money(overview[show].cents, currency),
    onPress: () => router.navigate('MoneyItems', { show, currency }),
  });

  return (
    <>
      <LeadFigure {...figure('saved')} note={savingsSummary(saved.kinds) || HOW_TO_SAVE} />
      <View style={styles.tiles}>
        <FigureTile {...figure('atStake')} />
        <View style={styles.pair}>
          <FigureTile {...figure('monthly')} />
          <FigureTile {...figure('yearly')} />
        </View>
      </View>
      <Section title={`Renewals, next ${CHART_MONTHS} months`}>
        {months.some(({ cents }) => cents > 0) ? (
          <ChargesChart
            months={months}
            currency={currency}
            onPress={() => router.navigate('MoneyItems', { show: 'months', currency })}
          />
        ) : (
          <Footnote>No charges ahead. Add a renewal with its price to see them by month.</Footnote>
        )}
      </Section>
      {largest.length > 0 && (
        <Section title="Largest, by year">
          <RowGroup>
            {largest.map((share) => (
              <ShareRow key={share.id} share={share} selection={{ show: 'yearly', currency }} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.s },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
