import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { size } from '@/theme/tokens';

interface FieldRowProps {
  /** Fits three short fields on a narrow screen. */
  isDense?: boolean;
  children: ReactNode;
}

/** Lays out fields in equal columns, which wrap at large text sizes before a field clips. */
export function FieldRow({ isDense, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" gap={isDense ? '$sm' : '$md'}>
      {Children.map(children, (field) => (
        <View flexGrow={1} flexBasis={(isDense ? size.columnDense : size.columnWide) * fontScale}>
          {field}
        </View>
      ))}
    </XStack>
  );
}
