import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'tamagui';

import { useColorResolver, type Tone } from '@/theme/colors';
import { size as sizes, type ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, color = '$text', size = 'icon' }: IconProps) {
  const resolveColor = useColorResolver();
  return <MaterialIcons aria-hidden name={name} size={sizes[size]} color={resolveColor(color)} />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconDisc({ name, tone = 'accent', isLarge = false }: IconDiscProps) {
  const diameter = isLarge ? '$discLarge' : '$disc';
  return (
    <View
      width={diameter}
      height={diameter}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={`$${tone}Tint`}
    >
      <Icon name={name} color={`$${tone}`} size={isLarge ? 'iconLarge' : 'icon'} />
    </View>
  );
}
