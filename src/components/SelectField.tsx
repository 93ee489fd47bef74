import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { useColorResolver } from '@/theme/colors';
import { fontFamilies } from '@/theme/tokens';
import { Button } from './Button';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Opens a wheel in a sheet on iOS, and the system's list elsewhere. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  const { label, error } = fieldProps;
  const resolveColor = useColorResolver();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const boxStyle = getFieldBoxStyle(Boolean(error));

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: resolveColor('$text'), fontFamily: fontFamilies.medium }}
      style={hasWheel ? undefined : styles.invisibleCover}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
  const selection = (
    <XStack aria-hidden flex={1} alignItems="center" gap="$sm" paddingVertical="$sm">
      <Text flex={1}>{selectedLabel}</Text>
      <Icon name="expand-more" color="$textMuted" />
    </XStack>
  );

  if (!hasWheel) {
    return (
      <Field {...fieldProps}>
        <XStack {...boxStyle}>
          {selection}
          {picker}
        </XStack>
      </Field>
    );
  }

  const openWheel = () => {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  };
  const closeWheel = () => setIsWheelOpen(false);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        onPress={openWheel}
        style={boxStyle}
      >
        {selection}
      </Touchable>
      {isWheelOpen ? (
        <Sheet
          title={label}
          onClose={closeWheel}
          footer={<Button label="Done" onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The system control takes the taps, and the styled field shows through it.
  invisibleCover: { position: 'absolute', left: 0, right: 0, height: '100%', opacity: 0 },
});
