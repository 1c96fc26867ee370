import { Screen, TopBar } from '../../src/components/Screen';
import { MonthList } from '../../src/features/money/MonthList';
import { ShareList } from '../../src/features/money/ShareList';
import { nameOf } from '../../src/features/money/words';
import type { ScreenProps } from '../../src/store/routes';
import { useFormat } from '../../src/store/services';

export function MoneyItemsScreen({ route: { params: selection } }: ScreenProps<'MoneyItems'>) {
  return (
    <Screen>
      <TopBar title={nameOf(selection, useFormat())} />
      {selection.show === 'months' ? (
        <MonthList currency={selection.currency} />
      ) : (
        <ShareList selection={selection} />
      )}
    </Screen>
  );
}
