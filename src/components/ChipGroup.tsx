import { ScrollView } from 'react-native';

import { space } from '@/theme/tokens';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Set inside a card or a sheet, where a chip needs a darker fill to stand out. */
  isOnSurface?: boolean;
}

/** A single choice, in a row that scrolls out to the edges of its padded parent. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { label, options, value, onChange, isOnSurface } = props;
  const idleColor = isOnSurface ? '$surfaceMuted' : '$surface';
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
      }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={space.xs}
            style={{
              minHeight: '$buttonSmall',
              justifyContent: 'center',
              paddingHorizontal: '$md',
              minWidth: '$touch',
              maxWidth: '$chipMax',
              alignItems: 'center',
              borderRadius: '$pill',
              backgroundColor: isSelected ? '$primary' : idleColor,
            }}
          >
            <Text
              variant="hint"
              weight="semibold"
              numberOfLines={1}
              color={isSelected ? '$onPrimary' : '$text'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
