import { XStack, YStack } from 'tamagui';

import { DividedList } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface Heading {
  label: string;
  hint?: string;
}

interface FigureTableRow extends Heading {
  /** One for each column. */
  values: string[];
  isHighlighted?: boolean;
}

interface FigureTableProps {
  /** Heads the column of row labels. */
  rowHeading: string;
  columns: Heading[];
  rows: FigureTableRow[];
}

const LABEL_CELL_STYLE = { flex: 5, flexBasis: 0 } as const;
const STACKED_LABEL_CELL_STYLE = { width: '100%' } as const;
const VALUE_CELL_STYLE = { flex: 6, flexBasis: 0 } as const;

/** A phone's screen reader has no table navigation, so each row reads out its column labels. */
function describeRow(row: FigureTableRow, columns: Heading[]): string {
  const cells = columns.map((column, index) => `${column.label} ${row.values[index]}`);
  return [row.label, row.hint, ...cells].filter(Boolean).join(', ');
}

export function FigureTable({ rowHeading, columns, rows }: FigureTableProps) {
  const isStacked = useIsTextLarge();
  const labelCellStyle = isStacked ? STACKED_LABEL_CELL_STYLE : LABEL_CELL_STYLE;
  return (
    <DividedList>
      <XStack flexWrap="wrap" columnGap="$sm" paddingVertical="$sm">
        <YStack {...labelCellStyle}>
          <Text variant="hint">{rowHeading}</Text>
        </YStack>
        {columns.map((column) => (
          <YStack key={column.label} {...VALUE_CELL_STYLE}>
            <Text variant="hint" textAlign="right">
              {column.label}
            </Text>
            {column.hint ? (
              <Text variant="tag" weight="medium" color="$warning" textAlign="right">
                {column.hint}
              </Text>
            ) : null}
          </YStack>
        ))}
      </XStack>
      {rows.map((row) => {
        const color = row.isHighlighted ? '$accent' : '$text';
        return (
          <XStack
            key={row.label}
            accessible
            role="group"
            aria-label={describeRow(row, columns)}
            alignItems="center"
            alignContent="center"
            flexWrap="wrap"
            columnGap="$sm"
            minHeight="$touch"
            paddingVertical="$sm"
          >
            <YStack {...labelCellStyle}>
              <Text variant="label" color={color}>
                {row.label}
              </Text>
              {row.hint ? <Text variant="hint">{row.hint}</Text> : null}
            </YStack>
            {columns.map((column, index) => (
              <YStack key={column.label} {...VALUE_CELL_STYLE}>
                <Text
                  weight={row.isHighlighted ? 'bold' : 'medium'}
                  color={color}
                  textAlign="right"
                >
                  {row.values[index]}
                </Text>
              </YStack>
            ))}
          </XStack>
        );
      })}
    </DividedList>
  );
}
