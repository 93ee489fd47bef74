import { XStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getBriefText, isBriefEdited, type Brief } from '@/domain/brief/brief';
import { LetterText } from './LetterText';

interface LetterCardProps {
  brief: Brief;
  onEdit(): void;
  onPolish(): void;
  onUndoPolish(): void;
  onRewrite(): void;
}

export function LetterCard({ brief, onEdit, onPolish, onUndoPolish, onRewrite }: LetterCardProps) {
  const text = getBriefText(brief);
  const isBlank = text.trim() === '';
  return (
    <Card>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <Text role="heading" variant="header">
          Your letter
        </Text>
        <XStack gap="$sm">
          <Button
            label="Edit"
            accessibilityLabel="Edit letter"
            icon="edit"
            variant="tonal"
            size="small"
            onPress={onEdit}
          />
          <Button
            label="Polish"
            icon="auto-fix-high"
            variant="tonal"
            size="small"
            isDisabled={isBlank}
            onPress={onPolish}
          />
        </XStack>
      </XStack>
      {brief.polishedText === null ? (
        <Divider />
      ) : (
        <Notice
          tone="success"
          icon="check-circle"
          title="Polished."
          action={{ label: 'Undo', accessibilityLabel: 'Undo polish', onPress: onUndoPolish }}
        >
          Read it through before you send it.
        </Notice>
      )}
      {isBlank ? (
        <Text color="$textMuted">
          The letter is empty. Write your own, or start again from your figures.
        </Text>
      ) : (
        <LetterText text={text} onPress={onEdit} />
      )}
      {isBriefEdited(brief) ? (
        <Button
          label="Start again"
          icon="restart-alt"
          variant="plain"
          size="medium"
          onPress={onRewrite}
        />
      ) : null}
    </Card>
  );
}
