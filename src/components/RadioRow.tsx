import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon } from './Icon';
import { ROW_STYLE } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onSelect(): void;
  trailing?: ReactNode;
}

export function RadioRow({ label, hint, isSelected, onSelect, trailing }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={{ ...ROW_STYLE, minHeight: '$field' }}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? '$accent' : '$inputBorder'}
      />
      <YStack flex={1} gap="$xxs">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{label}</Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </YStack>
      {trailing}
    </Touchable>
  );
}
