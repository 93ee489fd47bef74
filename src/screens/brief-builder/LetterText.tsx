import { Pressable } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Text } from '@/components/Text';
import { splitParagraphs, type ParagraphLine } from '@/domain/brief/paragraphs';
import { space } from '@/theme/tokens';

function Line({ text, isBullet }: ParagraphLine) {
  if (!isBullet) return <Text>{text}</Text>;
  return (
    <XStack gap="$sm" paddingTop="$xs">
      <Text aria-hidden>•</Text>
      <Text flex={1}>{text}</Text>
    </XStack>
  );
}

/** `onPress` is a touch shortcut to the Edit button, so screen readers get plain paragraphs. */
export function LetterText({ text, onPress }: { text: string; onPress(): void }) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()} style={{ gap: space.md }}>
      {splitParagraphs(text).map((lines, paragraphIndex) => (
        <YStack key={paragraphIndex}>
          {lines.map((line, lineIndex) => (
            <Line key={lineIndex} {...line} />
          ))}
        </YStack>
      ))}
    </Pressable>
  );
}
