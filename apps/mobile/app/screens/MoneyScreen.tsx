import { Screen, TopBar } from '../../src/components/Screen';
import { MoneyOverview } from '../../src/features/money/MoneyOverview';

export function MoneyScreen() {
  return (
    <Screen>
      <TopBar title="Money" />
      <MoneyOverview />
    </Screen>
  );
}
