import { useState } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { Menu } from '@/domain/menu/menu';
import type { SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { describeCurrentPrices } from './CsvCards';
import { FileCard, ShareRow } from './FileCard';
import type { FileSharing } from './useFileSharing';

const MAX_FOOTER_LINE_LENGTH = 200;

const PRICE_SOURCE_OPTIONS = [
  { value: 'PLAN', label: 'New prices' },
  { value: 'CURRENT', label: 'Current prices' },
] as const;

type PriceSource = (typeof PRICE_SOURCE_OPTIONS)[number]['value'];

interface PdfCardProps {
  menu: Menu;
  plan: SavedPlanSummary | undefined;
  /** True when the user came from `plan` or chose it; false when it is only the newest. */
  isPlanRequested: boolean;
  fileSharing: FileSharing;
}

export function PdfCard({ menu, plan, isPlanRequested, fileSharing }: PdfCardProps) {
  const [chosenSource, setChosenSource] = useState<PriceSource | null>(null);
  const [footerLine, setFooterLine] = useState(menu.footerLine);
  const { discardDialog } = useUnsavedChangesGuard(footerLine !== menu.footerLine);
  // Once a plan is applied, the menu holds its prices and any later edits.
  const defaultSource = plan?.appliedAt && !isPlanRequested ? 'CURRENT' : 'PLAN';
  const source = chosenSource ?? defaultSource;
  const planId = plan && source === 'PLAN' ? plan.id : null;

  return (
    <FileCard icon="menu-book" title="PDF menu" purpose="For printing and putting on the counter">
      {plan ? (
        <SegmentedControl<PriceSource>
          label="Prices to print"
          options={PRICE_SOURCE_OPTIONS}
          value={source}
          onChange={setChosenSource}
        />
      ) : null}
      <TextField
        label="Footer line (optional)"
        hint="For example, a weekend surcharge notice."
        maxLength={MAX_FOOTER_LINE_LENGTH}
        enterKeyHint="done"
        value={footerLine}
        onChangeText={setFooterLine}
      />
      <ShareRow
        contents={planId ? 'The plan’s new prices' : describeCurrentPrices(menu)}
        accessibilityLabel="Share PDF menu"
        isDisabled={planId === null && menu.items.length === 0}
        isBusy={fileSharing.busyKind === 'MENU_PDF'}
        onPress={() => fileSharing.shareFile({ kind: 'MENU_PDF', planId, footerLine })}
      />
      {discardDialog}
    </FileCard>
  );
}
