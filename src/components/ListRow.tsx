import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Tone } from '@/theme/colors';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: '$row',
  paddingVertical: '$md',
} as const;

interface RowTextProps {
  title: string;
  subtitle?: string;
  isDanger?: boolean;
}

export function RowText({ title, subtitle, isDanger }: RowTextProps) {
  return (
    <YStack flex={1} gap="$xxs">
      <Text variant="label" color={isDanger ? '$danger' : '$text'}>
        {title}
      </Text>
      {subtitle ? <Text variant="hint">{subtitle}</Text> : null}
    </YStack>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron on a pressable row; pass null for none. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, tone, trailing, onPress }: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} /> : null}
      <RowText title={title} subtitle={subtitle} isDanger={onPress && tone === 'danger'} />
      {hasChevron ? <Icon name="chevron-right" color="$textMuted" /> : trailing}
    </>
  );
  if (!onPress) return <XStack {...ROW_STYLE}>{content}</XStack>;
  return (
    <Touchable onPress={() => onPress()} style={ROW_STYLE}>
      {content}
    </Touchable>
  );
}

interface FigureRowProps {
  label: string;
  hint?: string;
  value: string;
  isTotal?: boolean;
}

/** A label with its figure at the right. */
export function FigureRow({ label, hint, value, isTotal = false }: FigureRowProps) {
  return (
    <XStack accessible alignItems="center" gap="$md" paddingVertical="$sm">
      <YStack flex={1}>
        <Text weight={isTotal ? 'bold' : 'regular'}>{label}</Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </YStack>
      <Text variant="label" weight={isTotal ? 'bold' : 'semibold'} textAlign="right">
        {value}
      </Text>
    </XStack>
  );
}
