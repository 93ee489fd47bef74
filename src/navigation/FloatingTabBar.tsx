import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View, XStack } from 'tamagui';

import { Icon, type IconName } from '@/components/Icon';
import { SlidingHighlight } from '@/components/SlidingHighlight';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColorResolver } from '@/theme/colors';
import { maxTextScale, size, space } from '@/theme/tokens';
import type { HomeTabParams } from './routes';

const TAB_ICONS: Record<keyof HomeTabParams, IconName> = {
  Venues: 'storefront',
  Settings: 'settings',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const resolveColor = useColorResolver();
  return (
    <View
      position="absolute"
      left="$lg"
      right="$lg"
      bottom={Math.max(insets.bottom, space.lg)}
      minHeight="$tabBar"
      padding="$xs"
      borderRadius="$pill"
      borderWidth={size.hairline}
      borderColor="$border"
      backgroundColor="$surface"
      boxShadow={`0px ${space.sm}px ${space.lg}px ${resolveColor('$shadow')}`}
    >
      <XStack role="tablist" flexGrow={1}>
        <SlidingHighlight
          index={state.index}
          segmentCount={state.routes.length}
          color="$accentTint"
        />
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? '$accent' : '$textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={{ flex: 1, alignItems: 'center', justifyContent: 'center', gap: '$xxs' }}
            >
              <Icon name={TAB_ICONS[route.name as keyof HomeTabParams]} color={color} />
              <Text variant="tag" color={color} maxFontSizeMultiplier={maxTextScale.bar}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </XStack>
    </View>
  );
}
