import { View, XStack } from 'tamagui';

import { maxTextScale, space } from '@/theme/tokens';
import { SlidingHighlight } from './SlidingHighlight';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { hint?: string })[];
  value: Value;
  onChange(value: Value): void;
  role?: 'radiogroup' | 'tablist';
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, role = 'radiogroup' } = props;
  return (
    <View backgroundColor="$surfaceMuted" borderRadius="$pill" padding="$xs">
      <XStack role={role} aria-label={label}>
        <SlidingHighlight
          index={options.findIndex((option) => option.value === value)}
          segmentCount={options.length}
          color="$primary"
        />
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? '$onPrimary' : '$textMuted';
          return (
            <Touchable
              key={option.value}
              {...(role === 'tablist'
                ? { role: 'tab', 'aria-selected': isSelected }
                : { role: 'radio', 'aria-checked': isSelected })}
              onPress={() => onChange(option.value)}
              hitSlop={{ top: space.xs, bottom: space.xs }}
              style={{
                flex: 1,
                minHeight: '$disc',
                paddingHorizontal: '$xs',
                paddingVertical: '$xxs',
                justifyContent: 'center',
              }}
            >
              <Text
                variant="label"
                color={color}
                textAlign="center"
                maxFontSizeMultiplier={maxTextScale.bar}
              >
                {option.label}
              </Text>
              {option.hint ? (
                <Text
                  variant="tag"
                  weight="regular"
                  color={color}
                  textAlign="center"
                  maxFontSizeMultiplier={maxTextScale.bar}
                >
                  {option.hint}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </XStack>
    </View>
  );
}
