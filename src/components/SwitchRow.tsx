import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { View } from 'tamagui';

import { useTimedValue } from '@/hooks/useTimedValue';
import { size, space } from '@/theme/tokens';
import { ROW_STYLE, RowText } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = size.switchTrack - size.switchThumb - 2 * space.xxs;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const offset = useTimedValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View
      width="$switchTrack"
      padding="$xxs"
      borderRadius="$pill"
      backgroundColor={isOn ? '$primary' : '$inputBorder'}
    >
      <Animated.View style={thumbStyle}>
        <View
          width="$switchThumb"
          height="$switchThumb"
          borderRadius="$pill"
          backgroundColor="$onPrimary"
        />
      </Animated.View>
    </View>
  );
}

export interface SwitchRowProps {
  label: string;
  accessibilityLabel?: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** A small label beside the switch, in place of a full-width row. */
  isCompact?: boolean;
}

export function SwitchRow(props: SwitchRowProps) {
  const { label, hint, isOn, onChange, isCompact } = props;
  return (
    <Touchable
      role="switch"
      aria-label={props.accessibilityLabel ?? label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={
        isCompact
          ? { ...ROW_STYLE, gap: '$sm', minHeight: '$touch', paddingVertical: '$none' }
          : ROW_STYLE
      }
    >
      {isCompact ? <Text variant="hint">{label}</Text> : <RowText title={label} subtitle={hint} />}
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}
