import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { ImportField } from '@/domain/import/header-synonyms';
import type { Column } from '@/domain/import/table';
import { FIELD_LABELS, formatSamples } from './field-labels';

const MULTI_COLUMN_FIELDS: ImportField[] = ['variant', 'sizePrices'];

interface ColumnSheetProps {
  field: ImportField;
  columns: Column[];
  selectedIndexes: number[];
  onChange(columnIndexes: number[]): void;
  onClose(): void;
}

/** Chooses the column, or for sizes the columns, that `field` is read from. */
export function ColumnSheet({
  field,
  selectedIndexes,
  onChange,
  onClose,
  ...props
}: ColumnSheetProps) {
  const { label, hint } = FIELD_LABELS[field];
  const columns = props.columns.filter((column) => column.samples.length > 0);

  if (MULTI_COLUMN_FIELDS.includes(field)) {
    const toggleColumn = (index: number, isOn: boolean) =>
      onChange(
        isOn ? [...selectedIndexes, index] : selectedIndexes.filter((other) => other !== index),
      );
    return (
      <Sheet
        title={label}
        subtitle={hint}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <DividedList>
          {columns.map((column) => (
            <SwitchRow
              key={column.index}
              label={column.label}
              hint={formatSamples(column.samples)}
              isOn={selectedIndexes.includes(column.index)}
              onChange={(isOn) => toggleColumn(column.index, isOn)}
            />
          ))}
        </DividedList>
      </Sheet>
    );
  }

  const selectColumns = (columnIndexes: number[]) => {
    onChange(columnIndexes);
    onClose();
  };
  return (
    <Sheet title={label} subtitle={hint} onClose={onClose}>
      <DividedList>
        {field === 'name' ? null : (
          <RadioRow
            label="Not in this file"
            isSelected={selectedIndexes.length === 0}
            onSelect={() => selectColumns([])}
          />
        )}
        {columns.map((column) => (
          <RadioRow
            key={column.index}
            label={column.label}
            hint={formatSamples(column.samples)}
            isSelected={selectedIndexes.includes(column.index)}
            onSelect={() => selectColumns([column.index])}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
