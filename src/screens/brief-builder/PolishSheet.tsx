import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Block } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useColorResolver } from '@/theme/colors';
import type { PolishRequest } from './usePolish';

const SLOW_RESPONSE_MS = 15_000;

function ConsentDetails({ text, figures }: PolishRequest) {
  return (
    <>
      <Notice icon="cloud-upload" title="This goes to Apple’s Private Cloud Compute,">
        where a language model rewords it. Of your data, only the figures and text below are sent,
        and never a photo.
      </Notice>
      <YStack gap="$sm">
        <Text role="heading" variant="label">
          Figures to be sent
        </Text>
        <XStack flexWrap="wrap" gap="$sm">
          {figures.map((figure) => (
            <Tag key={figure} label={figure} />
          ))}
          {figures.length === 0 ? <Text variant="hint">This letter has no figures.</Text> : null}
        </XStack>
      </YStack>
      <YStack gap="$sm">
        <Text role="heading" variant="label">
          Text to be sent
        </Text>
        <Block>
          <Text variant="hint" color="$text">
            {text}
          </Text>
        </Block>
      </YStack>
    </>
  );
}

function Progress({ onCancel }: { onCancel(): void }) {
  const resolveColor = useColorResolver();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <YStack alignItems="center" gap="$lg" paddingVertical="$xl">
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label="Polishing"
          size="large"
          color={resolveColor('$accent')}
        />
        <Text aria-live="polite" color="$textMuted" textAlign="center">
          {isSlow
            ? 'This is taking longer than usual. If you cancel, your letter stays as it is.'
            : 'Tillmark checks every figure when it comes back.'}
        </Text>
      </YStack>
      {isSlow ? <Button label="Cancel" variant="tonal" onPress={onCancel} /> : null}
    </>
  );
}

interface PolishSheetProps {
  request: PolishRequest;
  isSending: boolean;
  onSend(): void;
  onClose(): void;
}

/** Asks for consent, then stays open during the call, so that the letter cannot change meanwhile. */
export function PolishSheet({ request, isSending, onSend, onClose }: PolishSheetProps) {
  if (isSending) {
    return (
      <Sheet title="Polishing your letter" onClose={onClose}>
        <Progress onCancel={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Polish this letter?"
      onClose={onClose}
      footer={
        <>
          <Button label="Send and polish" onPress={onSend} />
          <Button label="Don’t send" variant="plain" size="medium" onPress={onClose} />
        </>
      }
    >
      <ConsentDetails {...request} />
    </Sheet>
  );
}
