import { XStack } from 'tamagui';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { formatDecimalRate } from '@/domain/percent';
import type { RoutingSettings } from '@/domain/venue';

function EditableValue({ text }: { text: string }) {
  return (
    <XStack alignItems="center" gap="$xs">
      <Text variant="label" color="$accent">
        {text}
      </Text>
      <Icon name="chevron-right" color="$textMuted" />
    </XStack>
  );
}

interface SettingsCardProps {
  settings: RoutingSettings;
  onEditMargin(): void;
  onEditDualNetworkShare(): void;
  onRoutingChange(isRoutingEnabled: boolean): void;
}

export function SettingsCard({ settings, ...handlers }: SettingsCardProps) {
  const { acquirerMarginPct, dualNetworkSharePct, isRoutingEnabled } = settings;
  const marginText =
    acquirerMarginPct === null ? 'Add' : `${formatDecimalRate(acquirerMarginPct)}%`;
  return (
    <>
      <SectionHeader title="Your figures" hint="The estimate is only as good as these." />
      <ListCard>
        <ListRow
          title="Provider’s margin"
          subtitle="The share of card sales you pay on top of the bank’s part of the fee."
          trailing={<EditableValue text={marginText} />}
          onPress={handlers.onEditMargin}
        />
        <ListRow
          title="Dual-network cards"
          subtitle="The share of debit card sales that can go through either network."
          trailing={<EditableValue text={`${dualNetworkSharePct}%`} />}
          onPress={handlers.onEditDualNetworkShare}
        />
        <SwitchRow
          label="Least-cost routing is already on"
          hint="Your terminal already picks the cheaper network for each debit card."
          isOn={isRoutingEnabled}
          onChange={handlers.onRoutingChange}
        />
      </ListCard>
    </>
  );
}
