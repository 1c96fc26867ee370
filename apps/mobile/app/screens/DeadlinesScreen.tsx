import { useCallback } from 'react';
import { Screen, ScreenTitle } from '../../src/components/Screen';
import { finishLaunch } from '../../src/features/launch/launch';
import { DeadlineList } from '../../src/features/list/DeadlineList';
import { MoneyPill } from '../../src/features/money/MoneyPill';
import { ReminderNotice } from '../../src/features/reminders/ReminderNotice';
import { useServices } from '../../src/store/services';

const title = (
  <>
    <ScreenTitle title="Deadlines">
      <MoneyPill />
    </ScreenTitle>
    <ReminderNotice />
  </>
);

export function DeadlinesScreen() {
  const services = useServices();
  const onShown = useCallback(() => void finishLaunch(services), [services]);
  return (
    <Screen>
      <DeadlineList title={title} onShown={onShown} />
    </Screen>
  );
}
