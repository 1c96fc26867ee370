import { Button } from '../../src/components/Button';
import { MessageCard } from '../../src/components/Cards';
import { Screen, ScreenBody, ScreenTitle } from '../../src/components/Screen';
import { databaseTrouble } from '../../src/db/open';

const MESSAGES = {
  newer: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Betimes to open your data',
    body: 'It was saved by a newer version. Nothing has been changed, and the reminders already set will still come.',
  },
  damaged: {
    icon: 'warning-outline',
    title: "Your data can't be opened",
    body: "Its file is damaged. Betimes has left it and your proof files as they are. Don't delete the app: restoring this iPhone from its backup can bring your data back.",
  },
  other: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    body: 'What you saved is still there. If this keeps happening, restart your iPhone and check that it has free space.',
  },
} as const;

export function ErrorScreen({ error, onRestart }: { error: unknown; onRestart(): void }) {
  const trouble = databaseTrouble(error);
  return (
    <Screen>
      <ScreenBody>
        <ScreenTitle title="Betimes" />
        <MessageCard tone="soon" {...MESSAGES[trouble ?? 'other']}>
          <Button
            kind="main"
            label={trouble ? 'Try again' : 'Back to Deadlines'}
            onPress={onRestart}
          />
        </MessageCard>
      </ScreenBody>
    </Screen>
  );
}
