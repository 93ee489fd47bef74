import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { useColorResolver } from '@/theme/colors';
import { fontFamilies, space, typeScale } from '@/theme/tokens';

interface LetterEditorProps {
  text: string;
  /** Shown above the text while a save has failed. */
  notice: ReactNode;
  onChangeText(text: string): void;
  onClose(): void;
}

/** Fills the space above the keyboard. The input itself scrolls, which keeps the caret in view. */
export function LetterEditor({ text, notice, onChangeText, onClose }: LetterEditorProps) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const resolveColor = useColorResolver();
  return (
    <Overlay label="Edit letter" placement="flex-end" onClose={onClose}>
      <YStack
        height={height}
        flexShrink={1}
        backgroundColor="$surface"
        borderTopLeftRadius="$card"
        borderTopRightRadius="$card"
        paddingBottom={insets.bottom}
      >
        <XStack alignItems="center" gap="$md" padding="$lg">
          <YStack flex={1}>
            <Text role="heading" variant="section">
              Edit letter
            </Text>
            {notice ? null : <Text variant="hint">Saved as you type</Text>}
          </YStack>
          <Button label="Done" size="medium" onPress={onClose} />
        </XStack>
        {notice ? <View paddingHorizontal="$lg">{notice}</View> : <Divider />}
        <TextInput
          multiline
          aria-label="Letter text"
          placeholder="Write to your bank or payment provider"
          value={text}
          onChangeText={onChangeText}
          maxFontSizeMultiplier={typeScale.body.maxScale}
          placeholderTextColor={resolveColor('$textMuted')}
          cursorColor={resolveColor('$accent')}
          textAlignVertical="top"
          style={[styles.input, { color: resolveColor('$text') }]}
        />
      </YStack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: space.lg,
    // iOS gives a multiline input its own top padding, which `padding` does not override.
    paddingTop: space.lg,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize,
    lineHeight: typeScale.body.lineHeight,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
