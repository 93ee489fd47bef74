import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatWholeMoney } from '@/domain/money';
import { formatPercent } from '@/domain/percent';
import { formatPeriod } from '@/domain/statement/period';
import type { Statement } from '@/domain/statement/statement';
import { calculateEffectiveRatePct } from '@/domain/statement/statement-summary';
import { selectStatement } from '@/stores/statement-selection.store';

interface StatementPickerSheetProps {
  statements: readonly Statement[];
  selectedStatement: Statement;
  currency: string;
  onAdd(): void;
  onClose(): void;
}

export function StatementPickerSheet(props: StatementPickerSheetProps) {
  const { statements, selectedStatement, currency, onAdd, onClose } = props;
  return (
    <Sheet
      title="Statements"
      onClose={onClose}
      footer={<Button label="Add statement" icon="add" variant="tonal" onPress={onAdd} />}
    >
      <View role="radiogroup" aria-label="Statements">
        <DividedList>
          {statements.map((statement) => (
            <RadioRow
              key={statement.id}
              label={formatPeriod(statement)}
              hint={`${formatWholeMoney(statement.totalFeesCents, currency)} in fees on ${formatWholeMoney(statement.turnoverCents, currency)}`}
              isSelected={statement.id === selectedStatement.id}
              onSelect={() => {
                onClose();
                selectStatement(statement.id);
              }}
              trailing={
                <Text variant="header">{formatPercent(calculateEffectiveRatePct(statement))}</Text>
              }
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
