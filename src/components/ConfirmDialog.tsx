import { ScrollView } from 'react-native';
import { YStack } from 'tamagui';

import { space } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** For a destructive action, names what goes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  return (
    <Overlay label={title} placement="center" onClose={onCancel}>
      <YStack flexShrink={1} padding="$xl" alignItems="center">
        <Card
          flexShrink={1}
          width="100%"
          maxWidth="$dialog"
          padding="$xl"
          paddingBottom="$lg"
          gap="$xl"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap: space.sm }}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="$textMuted">{message}</Text>
          </ScrollView>
          <YStack gap="$xs">
            <Button
              label={confirmLabel}
              variant={props.isDestructive ? 'danger' : 'solid'}
              isBusy={props.isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="plain" onPress={onCancel} />
          </YStack>
        </Card>
      </YStack>
    </Overlay>
  );
}

export function DiscardDialog({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
