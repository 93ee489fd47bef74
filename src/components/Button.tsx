import { ActivityIndicator } from 'react-native';

import { useColorResolver } from '@/theme/colors';
import { maxTextScale, size as sizes, type ColorToken } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Each variant's background and foreground. */
const VARIANT_COLORS = {
  solid: ['$primary', '$onPrimary'],
  tonal: ['$accentTint', '$accent'],
  plain: ['$transparent', '$accent'],
  surface: ['$surface', '$text'],
  danger: ['$danger', '$onDanger'],
  dangerTonal: ['$dangerTint', '$danger'],
  onResult: ['$onResult', '$resultButtonText'],
} as const satisfies Record<string, [ColorToken, ColorToken]>;

const DISABLED_COLORS = ['$surfaceMuted', '$textMuted'] as const;
const HEIGHTS = { large: sizes.buttonLarge, medium: sizes.touch, small: sizes.buttonSmall };

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  /** A screen has at most one `solid` button. */
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'solid', size = 'large', icon, isDisabled, isBusy } = props;
  const resolveColor = useColorResolver();
  const [backgroundColor, color] = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      hitSlop={Math.max(0, sizes.touch - HEIGHTS[size]) / 2}
      style={{
        backgroundColor,
        minHeight: HEIGHTS[size],
        minWidth: size === 'large' ? '$columnWide' : '$touch',
        paddingHorizontal: size === 'large' ? '$xl' : '$lg',
        paddingVertical: '$xs',
        borderRadius: '$pill',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: isSmall ? '$xs' : '$sm',
      }}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={resolveColor(color)} /> : null}
      {icon && !isBusy ? (
        <Icon name={icon} color={color} size={isSmall ? 'iconSmall' : 'icon'} />
      ) : null}
      <Text
        variant={isSmall ? 'hint' : 'label'}
        weight="semibold"
        color={color}
        textAlign="center"
        maxFontSizeMultiplier={maxTextScale.button}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `disc` sits on the screen's background, `plain` inside a card or a sheet. */
  variant?: 'disc' | 'plain';
  color?: ColorToken;
}

export function IconButton({ icon, label, onPress, variant = 'disc', color }: IconButtonProps) {
  const isDisc = variant === 'disc';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={{
        width: '$touch',
        height: '$touch',
        borderRadius: '$pill',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isDisc ? '$surface' : '$transparent',
      }}
    >
      <Icon name={icon} color={color ?? (isDisc ? '$text' : '$textMuted')} />
    </Touchable>
  );
}
