import { Screen, TopBar } from '../../src/components/Screen';
import { MonthList } from '../../src/features/money/MonthList';
import { ShareList } from '../../src/features/money/ShareList';
import { FIGURE_WORDS } from '../../src/features/money/words';
import type { ScreenProps } from '../../src/store/routes';

export function MoneyItemsScreen({ route: { params: selection } }: ScreenProps<'MoneyItems'>) {
  return (
    <Screen>
      <TopBar title={selection.show === 'unpriced' ? FIGURE_WORDS.unpriced.name : 'Money'} />
      {selection.show === 'months' ? (
        <MonthList currency={selection.currency} />
      ) : (
        <ShareList selection={selection} />
      )}
    </Screen>
  );
}
