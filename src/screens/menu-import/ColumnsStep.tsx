import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/count';
import type { ImportField } from '@/domain/import/header-synonyms';
import type { ImportFile } from '@/domain/import/import-file';
import type { Layout } from '@/domain/import/layout';
import { findMissingField, IMPORT_FIELDS } from '@/domain/import/mapping';
import { useAction } from '@/hooks/useAction';
import { ColumnSheet } from './ColumnSheet';
import { MappingRow } from './MappingRow';
import { LayoutSheet } from './LayoutSheet';
import { waitForPaint } from './wait-for-paint';

interface ColumnsStepProps {
  fileName: string;
  file: ImportFile;
  onChangeLayout(layout: Layout): void;
  onChangeColumns(field: ImportField, columnIndexes: readonly number[]): void;
  onContinue(): void;
}

function describeLayout({ spreadsheet: { format, grids }, layout, table }: ImportFile): string {
  const hasSeveralSheets = format === 'WORKBOOK' && grids.length > 1;
  return [
    hasSeveralSheets ? `Sheet “${grids[layout.gridIndex]!.name}” of ${grids.length}` : null,
    formatCount(table.dataRows.length, 'row'),
    table.headerRow ? `headings in row ${table.headerRow.rowNumber}` : 'no headings',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ColumnsStep(props: ColumnsStepProps) {
  const { fileName, file, onChangeLayout, onChangeColumns, onContinue } = props;
  const { mapping, table } = file;
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const [isEditingLayout, setIsEditingLayout] = useState(false);
  const openPreview = useAction(() => waitForPaint().then(onContinue), {
    errorMessage: 'The rows could not be read. Check the columns and try again.',
  });

  const missingField = findMissingField(mapping);
  const isUsed = (field: ImportField) =>
    mapping[field].length > 0 ||
    field === 'name' ||
    (field === 'price' && mapping.sizePrices.length === 0);
  const unusedFields = IMPORT_FIELDS.filter((field) => !isUsed(field));
  const renderField = (field: ImportField) => (
    <MappingRow
      key={field}
      field={field}
      columns={table.columns.filter(({ index }) => mapping[field].includes(index))}
      isRequired={isUsed(field)}
      onPress={() => setEditedField(field)}
    />
  );

  return (
    <>
      <ScreenBody>
        <ListCard>
          <ListRow
            icon="description"
            title={fileName}
            subtitle={describeLayout(file)}
            onPress={() => setIsEditingLayout(true)}
          />
        </ListCard>
        {missingField ? (
          <Notice tone="warning" icon="help" title={`Which column has the ${missingField}s?`}>
            Tillmark doesn’t know this file’s headings, so it won’t guess.
          </Notice>
        ) : null}
        <SectionHeader
          title="Menu details"
          accessory={<Text variant="hint">Column in your file</Text>}
        />
        <ListCard>{IMPORT_FIELDS.filter(isUsed).map(renderField)}</ListCard>
        {unusedFields.length > 0 ? (
          <>
            <SectionHeader title="Optional" hint="Add any that your file has." />
            <ListCard>{unusedFields.map(renderField)}</ListCard>
          </>
        ) : null}
      </ScreenBody>
      <ScreenFooter>
        {missingField ? (
          <Button
            label={`Choose the ${missingField} column`}
            onPress={() => setEditedField(missingField)}
          />
        ) : (
          <Button label="Continue" isBusy={openPreview.isRunning} onPress={openPreview.run} />
        )}
      </ScreenFooter>
      {editedField ? (
        <ColumnSheet
          field={editedField}
          columns={table.columns}
          selectedIndexes={mapping[editedField]}
          onChange={(columnIndexes) => onChangeColumns(editedField, columnIndexes)}
          onClose={() => setEditedField(null)}
        />
      ) : null}
      {isEditingLayout ? (
        <LayoutSheet
          file={file}
          onChange={onChangeLayout}
          onClose={() => setIsEditingLayout(false)}
        />
      ) : null}
    </>
  );
}
