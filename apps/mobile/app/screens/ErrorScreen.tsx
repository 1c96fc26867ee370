import { Button } from '../../src/components/Button';
import { MessageCard } from '../../src/components/Cards';
import { Screen, ScreenBody, ScreenTitle } from '../../src/components/Screen';
import { classifyDatabaseError } from '../../src/db/errors';

const MESSAGES = {
  'newer-version': {
    icon: 'arrow-up-circle-outline',
    title: 'Update Betimes to open your data',
    body: 'It was saved by a newer version. Nothing has been changed, and the reminders already set will still come.',
  },
  corrupt: {
    icon: 'warning-outline',
    title: "Your data can't be opened",
    body: 'Its file is damaged or missing. Betimes has changed nothing and kept your proof files. Restoring this iPhone from its backup can bring your data back. Deleting the app erases everything, so reinstall it only if you have a Betimes backup.',
  },
  other: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    body: 'What you saved is still there. If this keeps happening, restart your iPhone and check that it has free space.',
  },
} as const;

export function ErrorScreen({ error, onRestart }: { error: unknown; onRestart(): void }) {
  const errorKind = classifyDatabaseError(error);
  return (
    <Screen>
      <ScreenBody>
        <ScreenTitle title="Betimes" />
        <MessageCard tone="soon" {...MESSAGES[errorKind ?? 'other']}>
          <Button
            kind="main"
            label={errorKind ? 'Try again' : 'Back to Deadlines'}
            onPress={onRestart}
          />
        </MessageCard>
      </ScreenBody>
    </Screen>
  );
}
