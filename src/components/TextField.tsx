import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { XStack } from 'tamagui';

import { useColorResolver } from '@/theme/colors';
import { fontFamilies, space, typeScale } from '@/theme/tokens';
import { IconButton } from './Button';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

function Input({ minHeight, ...props }: InputProps & { minHeight?: number }) {
  const resolveColor = useColorResolver();
  return (
    <TextInput
      maxFontSizeMultiplier={typeScale.body.maxScale}
      placeholderTextColor={resolveColor('$textMuted')}
      cursorColor={resolveColor('$accent')}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, { color: resolveColor('$text'), minHeight }]}
      {...props}
    />
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shown inside the field: `%` or a currency symbol. */
  unit?: string;
  /** For a multiline field. */
  minHeight?: number;
}

/** Pass `aria-label` where several fields share a visible label. */
export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, unit, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <XStack {...getFieldBoxStyle(Boolean(error), isFocused)}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? <Text color="$textMuted">{unit}</Text> : null}
      </XStack>
    </Field>
  );
}

interface SearchFieldProps extends Pick<InputProps, 'autoFocus'> {
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      minHeight="$touch"
      paddingLeft="$md"
      borderRadius="$pill"
      backgroundColor="$surface"
    >
      <Icon name="search" color="$textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value === '' ? null : (
        <IconButton
          icon="close"
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize,
    fontVariant: ['tabular-nums'],
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
