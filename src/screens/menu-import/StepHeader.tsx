import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { View, XStack } from 'tamagui';

import { ScreenHeader } from '@/components/Screen';
import { space } from '@/theme/tokens';
import { IMPORT_STEPS, type ImportStep } from '@/stores/menu-import.store';

const STEP_TITLES: Record<ImportStep, string> = {
  FILE: 'Import a menu',
  COLUMNS: 'Check the columns',
  PREVIEW: 'Preview',
  TARGET: 'Choose a menu',
  CONFIRM: 'Confirm',
};

export function StepHeader({ step }: { step: ImportStep }) {
  const stepIndex = IMPORT_STEPS.indexOf(step);
  const title = STEP_TITLES[step];
  const subtitle = `Step ${stepIndex + 1} of ${IMPORT_STEPS.length}`;
  // The route stays the same, so a screen reader would not otherwise notice the new step.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${subtitle}`);
  }, [title, subtitle]);
  return (
    <>
      <ScreenHeader title={title} subtitle={subtitle} />
      <XStack aria-hidden gap="$xs" paddingHorizontal="$lg" paddingBottom="$md">
        {IMPORT_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            flex={1}
            height={space.xs}
            borderRadius="$pill"
            backgroundColor={index <= stepIndex ? '$accent' : '$border'}
          />
        ))}
      </XStack>
    </>
  );
}
