import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { size, type ColorToken } from '@/theme/tokens';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a field that a column heading or its row already names. Screen readers keep the label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Returns the outline that text and select fields share. */
export function getFieldBoxStyle(hasError: boolean, isFocused = false) {
  const idleColor: ColorToken = isFocused ? '$accent' : '$inputBorder';
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$xs',
    minHeight: '$field',
    paddingHorizontal: '$md',
    borderRadius: '$field',
    borderWidth: size.hairline,
    borderColor: hasError ? '$danger' : idleColor,
    backgroundColor: '$surface',
  } as const;
}

/** Lays out a control with its label above and its hint or error below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, isLabelHidden, hint, error, children } = props;
  return (
    <YStack gap="$xs">
      {isLabelHidden ? null : (
        <Text variant="hint" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="hint" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="hint">{hint}</Text> : null}
    </YStack>
  );
}
