import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { size } from '@/theme/tokens';

/** Lays out fields in equal columns, which wrap at large text sizes before a field clips. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" gap="$md">
      {Children.map(children, (field) => (
        <View flexGrow={1} flexBasis={size.columnWide * fontScale}>
          {field}
        </View>
      ))}
    </XStack>
  );
}
