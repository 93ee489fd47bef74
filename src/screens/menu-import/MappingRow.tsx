import { XStack, YStack } from 'tamagui';

import { Icon } from '@/components/Icon';
import { ROW_STYLE } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ImportField } from '@/domain/import/header-synonyms';
import type { Column } from '@/domain/import/table';
import { FIELD_LABELS, formatSamples } from './field-labels';

interface MappingRowProps {
  field: ImportField;
  /** The columns that the field is read from. */
  columns: Column[];
  isRequired: boolean;
  onPress(): void;
}

export function MappingRow({ field, columns, isRequired, onPress }: MappingRowProps) {
  const { label, hint } = FIELD_LABELS[field];
  const isMapped = columns.length > 0;
  const columnLabels = columns.map((column) => column.label).join(', ');
  const samples = formatSamples(
    columns.length === 1
      ? columns[0]!.samples
      : columns.flatMap((column) => column.samples.slice(0, 1)),
  );
  return (
    <Touchable
      aria-label={`${label}: ${isMapped ? columnLabels : 'no column'}`}
      accessibilityHint={isMapped ? samples : hint}
      onPress={() => onPress()}
      style={{ ...ROW_STYLE, gap: '$sm' }}
    >
      <YStack flex={1} gap="$xxs">
        <XStack
          alignItems="center"
          justifyContent="space-between"
          flexWrap="wrap"
          columnGap="$md"
          rowGap="$xs"
        >
          <Text variant="label">{label}</Text>
          {isMapped ? <Tag label={columnLabels} /> : null}
          {!isMapped && isRequired ? <Tag label="Choose a column" tone="warning" /> : null}
        </XStack>
        <Text variant="hint" numberOfLines={isMapped ? 1 : undefined}>
          {isMapped ? samples : hint}
        </Text>
      </YStack>
      <Icon name={isMapped || isRequired ? 'chevron-right' : 'add'} color="$textMuted" />
    </Touchable>
  );
}
