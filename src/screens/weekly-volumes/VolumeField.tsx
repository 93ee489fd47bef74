import { useWindowDimensions, type TextInput } from 'react-native';
import { View, XStack, YStack } from 'tamagui';
import { useStore } from 'zustand';

import { CardSegment } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatCount, formatNumber } from '@/domain/count';
import { MAX_WEEKLY_VOLUME } from '@/domain/menu/menu';
import { formatLineName } from '@/domain/menu/price-line';
import { getVolumeText, hasInvalidVolume } from '@/domain/menu/volume-edits';
import type { VolumeFieldRow } from '@/domain/menu/volume-rows';
import { formatMoney } from '@/domain/money';
import type { VolumeEditsStore } from '@/stores/volume-edits.store';
import { size } from '@/theme/tokens';

const RANGE_MESSAGE = `0 to ${formatNumber(MAX_WEEKLY_VOLUME)}`;
const MAX_TITLE_LINES = 4;

function describeRow(row: VolumeFieldRow, currency: string) {
  if (row.type === 'total') {
    const { name, variants } = row.item;
    return {
      title: name,
      hint: `Total of ${formatCount(variants.length, 'size')}`,
      fieldName: `${name}, all sizes`,
    };
  }
  const { line } = row;
  const price = formatMoney(line.priceCents, currency);
  return {
    title: line.label ?? line.itemName,
    hint: line.type === 'EXTRA' ? `Extra · ${price}` : price,
    fieldName: formatLineName(line),
  };
}

interface VolumeFieldProps {
  row: VolumeFieldRow;
  store: VolumeEditsStore;
  currency: string;
  isLastField: boolean;
  registerInput(rowKey: string, input: TextInput | null): void;
  onNext(): void;
}

export function VolumeField(props: VolumeFieldProps) {
  const { row, store, currency, isLastField, registerInput, onNext } = props;
  const { fontScale } = useWindowDimensions();
  const text = useStore(store, ({ edits }) => getVolumeText(edits, row));
  const isInvalid = useStore(store, ({ edits }) => hasInvalidVolume(edits, row.key));
  const { title, hint, fieldName } = describeRow(row, currency);
  const isOption = row.type === 'line' && row.line.type !== 'ITEM';

  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast} hasDivider={!row.isFirst && !isOption}>
      <XStack gap="$md" paddingTop={isOption ? '$none' : '$sm'} paddingBottom="$sm">
        {isOption ? <View width="$outline" backgroundColor="$border" /> : null}
        <YStack flex={1} justifyContent="center">
          <Text variant={isOption ? 'body' : 'label'} numberOfLines={MAX_TITLE_LINES}>
            {title}
          </Text>
          <Text variant="hint">{hint}</Text>
        </YStack>
        <View width={size.columnWide * fontScale} maxWidth="50%" alignSelf="center">
          <TextField
            // A recycled input would keep its focus, and the next digits would go to another row.
            key={row.key}
            ref={(input) => registerInput(row.key, input)}
            label={`${fieldName}, sold a week`}
            isLabelHidden
            value={text}
            onChangeText={(typedText) => store.getState().setText(row, typedText)}
            error={isInvalid ? RANGE_MESSAGE : undefined}
            placeholder="0"
            inputMode="numeric"
            selectTextOnFocus
            // iOS's number pad has no return key; React Native adds one above it for these hints.
            enterKeyHint={isLastField ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={onNext}
          />
        </View>
      </XStack>
    </CardSegment>
  );
}
