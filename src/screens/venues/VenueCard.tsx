import { View, XStack, YStack } from 'tamagui';

import { Block } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { VenueSummary } from '@/database/venue.repository';
import { formatCount } from '@/domain/count';
import { formatShortDate } from '@/domain/date';
import { formatPercent, formatSignedPercent } from '@/domain/percent';
import { calculateBaseUplift } from '@/domain/pricing/uplift';
import { VENUE_MODE_LABELS } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const AVATAR_COLORS = [
  '$avatarTeal',
  '$avatarViolet',
  '$avatarAmber',
  '$avatarBlue',
  '$avatarRose',
] as const;

function VenueFigures({ venue }: { venue: VenueSummary }) {
  const today = useToday();
  if (!venue.paymentMix) {
    return (
      <Block flexDirection="row" alignItems="center">
        <Text variant="label" color="$accent" flex={1}>
          Add your payment mix
        </Text>
        <Icon name="arrow-forward" color="$accent" />
      </Block>
    );
  }
  const { blendedCostPct, upliftPct } = calculateBaseUplift(venue.paymentMix);
  return (
    <Block flexDirection="row">
      <View flex={1}>
        <Statistic label="Fees, of all sales" value={formatPercent(blendedCostPct)} />
      </View>
      <View flex={1}>
        {venue.repricedAt ? (
          <Statistic label="Repriced on" value={formatShortDate(venue.repricedAt, today)} />
        ) : (
          <Statistic
            label="Price rise needed"
            value={upliftPct > 0 ? formatSignedPercent(upliftPct) : 'None'}
          />
        )}
      </View>
    </Block>
  );
}

export function VenueCard({ venue, index }: { venue: VenueSummary; index: number }) {
  const navigation = useRootNavigation();
  const menuCountText = venue.menuCount > 0 ? formatCount(venue.menuCount, 'menu') : 'No menus yet';
  const [initial] = venue.name.toUpperCase();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('VenueDetail', {
          venueId: venue.id,
          screen: venue.paymentMix ? 'Menus' : 'Payments',
        })
      }
      style={{ backgroundColor: '$surface', borderRadius: '$card', padding: '$lg', gap: '$md' }}
    >
      <XStack alignItems="center" gap="$md">
        <View
          aria-hidden
          width="$field"
          height="$field"
          borderRadius="$block"
          alignItems="center"
          justifyContent="center"
          backgroundColor={AVATAR_COLORS[index % AVATAR_COLORS.length]}
        >
          <Text variant="section" color="$onPrimary" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
        <YStack flex={1} gap="$xxs">
          <Text variant="header">{venue.name}</Text>
          <Text variant="hint">
            {VENUE_MODE_LABELS[venue.mode]} · {menuCountText}
          </Text>
        </YStack>
        <Icon name="chevron-right" color="$textMuted" />
      </XStack>
      <VenueFigures venue={venue} />
    </Touchable>
  );
}
