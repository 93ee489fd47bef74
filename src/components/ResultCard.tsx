import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The longest figure that fits a 360-point screen at the `result` text size. */
const MAX_LARGE_FIGURE_LENGTH = 9;

interface ResultCardProps {
  label: string;
  /** A figure, or a short phrase such as "No rise needed". */
  figure: string;
  unit?: string;
  labelAccessory?: ReactNode;
  figureAccessory?: ReactNode;
  /** Text in here uses the colours `$onResult` and `$onResultMuted`. */
  children?: ReactNode;
}

/** The dark card that opens a result screen with its answer. */
export function ResultCard(props: ResultCardProps) {
  const { label, figure, unit, labelAccessory, figureAccessory, children } = props;
  const isTextLarge = useIsTextLarge();
  const isShortFigure = figure.length <= MAX_LARGE_FIGURE_LENGTH;
  return (
    <YStack backgroundColor="$result" borderRadius="$card" padding="$inset" gap="$sm">
      <YStack>
        <XStack
          alignItems="center"
          justifyContent="space-between"
          flexWrap={isTextLarge ? 'wrap' : 'nowrap'}
          gap="$sm"
        >
          <Text weight="medium" color="$onResultMuted">
            {label}
          </Text>
          {labelAccessory}
        </XStack>
        <XStack
          alignItems="baseline"
          justifyContent="space-between"
          flexWrap="wrap"
          columnGap="$sm"
        >
          <XStack alignItems="baseline" flexWrap="wrap" columnGap="$sm" flexShrink={1}>
            <Text variant={isShortFigure ? 'result' : 'title'} color="$onResult">
              {figure}
            </Text>
            {unit ? <Text color="$onResultMuted">{unit}</Text> : null}
          </XStack>
          {figureAccessory}
        </XStack>
      </YStack>
      {children}
    </YStack>
  );
}

interface ResultLinkProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  onPress(): void;
}

/** A text button for the accessory slots of a `ResultCard`. */
export function ResultLink(props: ResultLinkProps) {
  const { label, icon = 'chevron-right', onPress } = props;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      onPress={() => onPress()}
      hitSlop={space.lg}
      style={{ flexDirection: 'row', alignItems: 'center', gap: '$xs' }}
    >
      <Text variant="hint" weight="semibold" color="$onResult">
        {label}
      </Text>
      <Icon name={icon} size="iconSmall" color="$onResult" />
    </Touchable>
  );
}
