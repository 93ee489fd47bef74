import { XStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

export function OutdatedCard({ onRewrite, onKeep }: { onRewrite(): void; onKeep(): void }) {
  return (
    <Card paddingTop="$xs" gap="$xs">
      <ListRow
        icon="update"
        tone="warning"
        title="Your figures have changed"
        subtitle="Your edited letter has the earlier ones"
      />
      <XStack flexWrap="wrap" justifyContent="flex-end" gap="$sm">
        <Button label="Keep my letter" variant="plain" size="small" onPress={onKeep} />
        <Button label="Use new figures" variant="tonal" size="small" onPress={onRewrite} />
      </XStack>
    </Card>
  );
}
