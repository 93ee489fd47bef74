import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NewerDatabaseError } from '@/database/open-database';

export function StartupErrorScreen({ error, onRetry }: { error: Error; onRetry(): void }) {
  if (error instanceof NewerDatabaseError) {
    return (
      <Screen>
        <EmptyState
          icon="system-update"
          tone="warning"
          title="Update Tillmark to continue"
          message="Your data was saved by a newer version of the app. It has not been changed."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title="Your data could not be opened"
        message="The file may be damaged, or the phone may be out of space. Tillmark has left it untouched."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
