import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { Block } from '@/components/Card';
import { Text } from '@/components/Text';
import type { FigureChange } from '@/domain/statement/figure-changes';
import { size } from '@/theme/tokens';

/** The values widen with the text size, and move under `label` when both no longer fit. */
function TableRow({ label, children }: { label: ReactNode; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack alignItems="center" justifyContent="flex-end" flexWrap="wrap">
      <View flexGrow={1} flexBasis={size.columnWide * fontScale}>
        {label}
      </View>
      <XStack alignItems="center" width={2 * size.discLarge * fontScale} maxWidth="100%">
        {children}
      </XStack>
    </XStack>
  );
}

function ChangeRow({ label, before, after }: FigureChange) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: now ${before ?? 'not set'}, after ${after}`}
    >
      <TableRow
        label={
          <Text variant="hint" color="$text">
            {label}
          </Text>
        }
      >
        <Text variant="hint" textAlign="right" flex={1}>
          {before ?? 'Not set'}
        </Text>
        <Text variant="hint" weight="bold" color="$text" textAlign="right" flex={1}>
          {after}
        </Text>
      </TableRow>
    </View>
  );
}

export function ChangeTable({ title, changes }: { title: string; changes: FigureChange[] }) {
  return (
    <Block>
      <TableRow
        label={
          <Text role="heading" variant="hint" weight="bold" color="$text">
            {title}
          </Text>
        }
      >
        {['Now', 'After'].map((heading) => (
          <Text
            key={heading}
            aria-hidden
            variant="tag"
            color="$textMuted"
            textAlign="right"
            flex={1}
          >
            {heading}
          </Text>
        ))}
      </TableRow>
      {changes.map((change) => (
        <ChangeRow key={change.label} {...change} />
      ))}
    </Block>
  );
}
