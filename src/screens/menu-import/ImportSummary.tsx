import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCount } from '@/domain/count';
import type { ImportResult } from '@/domain/import/import-file';
import { CountsCard } from './CountsCard';
import { RowList } from './RowList';

interface ImportSummaryProps {
  menuName: string;
  result: ImportResult;
  currency: string;
  onOpenMenu(): void;
}

export function ImportSummary({ menuName, result, currency, onOpenMenu }: ImportSummaryProps) {
  const { skippedRows } = result;
  return (
    <Screen>
      <ScreenHeader title="Import finished" subtitle={menuName} />
      <RowList rows={skippedRows} currency={currency}>
        <CountsCard label="Imported" result={result} />
        {skippedRows.length === 0 ? (
          <Notice tone="success" icon="check-circle" title="Every row came through.">
            Open the menu to look it over and plan new prices.
          </Notice>
        ) : (
          <SectionHeader
            title={`${formatCount(skippedRows.length, 'row')} skipped`}
            hint="Listed by row number. You can add any of them to the menu by hand."
          />
        )}
      </RowList>
      <ScreenFooter>
        <Button label="Open menu" onPress={onOpenMenu} />
      </ScreenFooter>
    </Screen>
  );
}
