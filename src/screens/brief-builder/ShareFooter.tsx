import { useState } from 'react';
import { View, XStack } from 'tamagui';

import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/ScreenFooter';
import { createBriefPdf } from '@/domain/brief/brief-pdf';
import type { Venue } from '@/domain/venue';
import { useAction } from '@/hooks/useAction';
import { useServices, useToday } from '@/hooks/useServices';

type ShareFormat = 'TEXT' | 'PDF';

export function ShareFooter({ venue, text }: { venue: Venue; text: string }) {
  const { sharing } = useServices();
  const today = useToday();
  const [lastFormat, setLastFormat] = useState<ShareFormat | null>(null);
  // One action serves both formats, because Android rejects a second share while one is open.
  const shareLetter = useAction(
    (format: ShareFormat) => {
      setLastFormat(format);
      if (format === 'TEXT') return sharing.shareText(text);
      return sharing.sharePdf(createBriefPdf(venue, text, today));
    },
    { errorMessage: 'The letter could not be shared. Try again.' },
  );
  const isBlank = text.trim() === '';
  return (
    <ScreenFooter>
      <XStack gap="$sm">
        <View flex={1}>
          <Button
            label="Export PDF"
            variant="tonal"
            isDisabled={isBlank}
            isBusy={shareLetter.isRunning && lastFormat === 'PDF'}
            onPress={() => shareLetter.run('PDF')}
          />
        </View>
        <View flex={1}>
          <Button label="Share text" isDisabled={isBlank} onPress={() => shareLetter.run('TEXT')} />
        </View>
      </XStack>
    </ScreenFooter>
  );
}
