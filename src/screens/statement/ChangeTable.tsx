import { XStack, YStack } from 'tamagui';

import { Block } from '@/components/Card';
import { Text } from '@/components/Text';
import type { FigureChange } from '@/domain/statement/figure-changes';

const LABEL_FLEX = 4;
const VALUE_FLEX = 3;

function ChangeRow({ label, before, after }: FigureChange) {
  return (
    <XStack
      accessible
      role="group"
      aria-label={`${label}: now ${before ?? 'not set'}, after ${after}`}
      alignItems="center"
      gap="$xs"
    >
      <Text variant="hint" color="$text" flex={LABEL_FLEX}>
        {label}
      </Text>
      <Text variant="hint" textAlign="right" flex={VALUE_FLEX}>
        {before ?? 'Not set'}
      </Text>
      <Text variant="label" textAlign="right" flex={VALUE_FLEX}>
        {after}
      </Text>
    </XStack>
  );
}

export function ChangeTable({ title, changes }: { title: string; changes: FigureChange[] }) {
  return (
    <Block>
      <XStack alignItems="center" gap="$xs">
        <Text role="heading" variant="hint" weight="bold" color="$text" flex={LABEL_FLEX}>
          {title}
        </Text>
        {['Now', 'After'].map((heading) => (
          <Text
            key={heading}
            aria-hidden
            variant="tag"
            color="$textMuted"
            textAlign="right"
            flex={VALUE_FLEX}
          >
            {heading}
          </Text>
        ))}
      </XStack>
      <YStack gap="$sm">
        {changes.map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </YStack>
    </Block>
  );
}
