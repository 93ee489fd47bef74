import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/count';
import type { Menu } from '@/domain/menu/menu';
import type { SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { FileCard, ShareRow } from './FileCard';
import type { FileSharing } from './useFileSharing';

interface TillCsvCardProps {
  menuId: string;
  plan: SavedPlanSummary | undefined;
  fileSharing: FileSharing;
}

export function TillCsvCard({ menuId, plan, fileSharing }: TillCsvCardProps) {
  const navigation = useRootNavigation();
  return (
    <FileCard icon="point-of-sale" title="Till CSV" purpose="For updating the prices in your till">
      {plan ? (
        <ShareRow
          contents="The plan’s old and new prices"
          accessibilityLabel="Share till CSV"
          isPrimary
          isBusy={fileSharing.busyKind === 'TILL_CSV'}
          onPress={() => fileSharing.shareFile({ kind: 'TILL_CSV', planId: plan.id })}
        />
      ) : (
        <>
          <Text variant="hint" weight="medium" color="$text">
            It lists old and new prices, so it needs a saved plan.
          </Text>
          <Button
            label="Plan new prices"
            size="medium"
            onPress={() => navigation.navigate('RepricePlan', { menuId })}
          />
        </>
      )}
    </FileCard>
  );
}

export function describeCurrentPrices({ items }: Menu): string {
  return items.length === 0
    ? 'This menu has no items now'
    : `Current prices for ${formatCount(items.length, 'item')}`;
}

export function MenuCsvCard({ menu, fileSharing }: { menu: Menu; fileSharing: FileSharing }) {
  return (
    <FileCard icon="grid-on" title="Menu CSV" purpose="For editing in a spreadsheet and importing">
      <ShareRow
        contents={describeCurrentPrices(menu)}
        accessibilityLabel="Share menu CSV"
        isDisabled={menu.items.length === 0}
        isBusy={fileSharing.busyKind === 'MENU_CSV'}
        onPress={() => fileSharing.shareFile({ kind: 'MENU_CSV' })}
      />
    </FileCard>
  );
}
