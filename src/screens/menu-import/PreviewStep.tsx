import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Notice } from '@/components/Notice';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { formatNumber } from '@/domain/count';
import type { ImportResult } from '@/domain/import/import-file';
import { CountsCard } from './CountsCard';
import { RowList } from './RowList';

const PREVIEW_ROW_COUNT = 20;

interface PreviewStepProps {
  result: ImportResult;
  currency: string;
  onBack(): void;
  onContinue(): void;
}

export function PreviewStep({ result, currency, onBack, onContinue }: PreviewStepProps) {
  const { items, rows, skippedRows } = result;
  const [filter, setFilter] = useState<'FIRST' | 'SKIPPED'>('FIRST');
  const hasItems = items.length > 0;
  const firstRowsLabel =
    rows.length > PREVIEW_ROW_COUNT ? `First ${PREVIEW_ROW_COUNT} rows` : 'All rows';
  return (
    <>
      <RowList
        rows={filter === 'FIRST' ? rows.slice(0, PREVIEW_ROW_COUNT) : skippedRows}
        currency={currency}
      >
        <CountsCard label="Found in your file" result={result} />
        {hasItems ? null : (
          <Notice tone="danger" icon="error" title="Nothing to import.">
            No row has both a name and a price. The wrong column may be chosen.
          </Notice>
        )}
        {hasItems && skippedRows.length > 0 ? (
          <ChipGroup<typeof filter>
            label="Rows to show"
            options={[
              { value: 'FIRST', label: firstRowsLabel },
              { value: 'SKIPPED', label: `Skipped ${formatNumber(skippedRows.length)}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        ) : (
          rows.length > 0 && <SectionHeader title={firstRowsLabel} />
        )}
      </RowList>
      <ScreenFooter>
        {hasItems ? (
          <Button label="Continue" onPress={onContinue} />
        ) : (
          <Button label="Check the columns" onPress={onBack} />
        )}
      </ScreenFooter>
    </>
  );
}
