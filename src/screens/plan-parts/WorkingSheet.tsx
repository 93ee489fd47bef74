import { YStack } from 'tamagui';

import { Block, DividedList } from '@/components/Card';
import { FigureRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { UpliftInputs } from '@/domain/pricing/uplift';
import { explainUplift } from '@/domain/pricing/working';

interface WorkingSheetProps {
  inputs: UpliftInputs;
  currency: string;
  onClose(): void;
}

export function WorkingSheet({ inputs, currency, onClose }: WorkingSheetProps) {
  return (
    <Sheet title="The working" subtitle="From your own figures, to four decimals" onClose={onClose}>
      {explainUplift(inputs, currency).map((step, index) => (
        <YStack key={step.title} gap="$sm">
          <Text role="heading" variant="label">
            {index + 1}. {step.title}
          </Text>
          <Block paddingVertical="$xs">
            <DividedList>
              {step.rows.map((row) => (
                <FigureRow key={row.label} {...row} />
              ))}
            </DividedList>
          </Block>
        </YStack>
      ))}
    </Sheet>
  );
}
