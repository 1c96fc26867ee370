import { useContext } from 'react';
import { Screen, ScreenTitle } from '../../src/components/Screen';
import { DeadlineList } from '../../src/features/list/DeadlineList';
import { MoneyPill } from '../../src/features/money/MoneyPill';
import { ReminderNotice } from '../../src/features/reminders/ReminderNotice';
import { OnFirstList } from '../firstList';

const title = (
  <>
    <ScreenTitle title="Deadlines">
      <MoneyPill />
    </ScreenTitle>
    <ReminderNotice />
  </>
);

export function DeadlinesScreen() {
  const onShown = useContext(OnFirstList);
  return (
    <Screen>
      <DeadlineList title={title} onShown={onShown} />
    </Screen>
  );
}
