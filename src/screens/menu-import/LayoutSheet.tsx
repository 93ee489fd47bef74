import { useState } from 'react';

import { Button } from '@/components/Button';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { getCellText, type Row } from '@/domain/import/cell';
import type { ImportFile } from '@/domain/import/import-file';
import { guessLayout, NO_HEADER_ROW, type Layout } from '@/domain/import/layout';
import { REFUSALS } from '@/domain/import/refusal';
import { useAction } from '@/hooks/useAction';
import { formatSamples } from './field-labels';
import { waitForPaint } from './wait-for-paint';

const SHOWN_CELL_COUNT = 2;

interface LayoutSheetProps {
  file: ImportFile;
  /** Throws when `layout` is over the row limit. */
  onChange(layout: Layout): void;
  onClose(): void;
}

function createRowOption({ rowNumber, cells }: Row) {
  const texts = cells.map(getCellText).filter(Boolean).slice(0, SHOWN_CELL_COUNT);
  return { value: String(rowNumber), label: `Row ${rowNumber}: ${formatSamples(texts)}` };
}

/** Changes the sheet or the delimiter, and the header row. */
export function LayoutSheet({ file, onChange, onClose }: LayoutSheetProps) {
  const { spreadsheet } = file;
  const [layout, setLayout] = useState(file.layout);
  const isChanged =
    layout.gridIndex !== file.layout.gridIndex ||
    layout.headerRowNumber !== file.layout.headerRowNumber;
  const applyLayout = useAction(() => waitForPaint().then(() => onChange(layout)), {
    errorMessage: `That gives too many rows. ${REFUSALS.TOO_MANY_ROWS.advice}`,
    onSuccess: onClose,
  });

  const gridOptions = spreadsheet.grids.flatMap(({ name, leadingRows }, index) =>
    leadingRows.length > 0 ? [{ value: String(index), label: name }] : [],
  );
  const rowOptions = [
    { value: String(NO_HEADER_ROW), label: 'No headings' },
    ...spreadsheet.grids[layout.gridIndex]!.leadingRows.map(createRowOption),
  ];

  return (
    <Sheet
      title="How this file is read"
      subtitle="A change here guesses the columns again."
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          isBusy={applyLayout.isRunning}
          onPress={isChanged ? applyLayout.run : onClose}
        />
      }
    >
      <SelectField
        label={spreadsheet.format === 'WORKBOOK' ? 'Sheet' : 'Columns are separated by'}
        options={gridOptions}
        value={String(layout.gridIndex)}
        onChange={(value) => setLayout(guessLayout(spreadsheet, Number(value)) ?? layout)}
      />
      <SelectField
        label="Row of headings"
        options={rowOptions}
        value={String(layout.headerRowNumber)}
        onChange={(value) => setLayout({ ...layout, headerRowNumber: Number(value) })}
      />
    </Sheet>
  );
}
