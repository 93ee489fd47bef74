import { View } from 'tamagui';

import { Text } from './Text';

export const DISCLAIMER_TEXT =
  'A planning tool based on the figures you entered. Not legal, tax or financial advice.';

/** Closes every result screen. */
export function Disclaimer() {
  return (
    <View paddingHorizontal="$xl" paddingVertical="$sm">
      <Text variant="hint" textAlign="center">
        {DISCLAIMER_TEXT}
      </Text>
    </View>
  );
}
