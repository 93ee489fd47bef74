import { XStack, YStack } from 'tamagui';

import { Block, Card, DividedList, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/count';
import { MAX_DATA_ROW_COUNT, MAX_FILE_SIZE_MB } from '@/domain/import/limits';

const EXAMPLE_ROWS = [
  ['Name', 'Size', 'Price'],
  ['Flat white', 'Small', '4.80'],
  ['Flat white', 'Large', '6.00'],
  ['Banana bread', '', '7.00'],
] as const;

function ExampleTable() {
  return (
    <Block
      accessible
      role="img"
      aria-label="An example with the columns Name, Size and Price, and one row for each price"
      paddingVertical="$xs"
    >
      <DividedList>
        {EXAMPLE_ROWS.map(([name, sizeLabel, price], index) => {
          const textStyle = index === 0 ? ({ variant: 'hint', weight: 'semibold' } as const) : {};
          return (
            <XStack key={index} gap="$sm" paddingVertical="$sm">
              <Text {...textStyle} flex={2}>
                {name}
              </Text>
              <Text {...textStyle} flex={1}>
                {sizeLabel}
              </Text>
              <Text {...textStyle} flex={1} textAlign="right">
                {price}
              </Text>
            </XStack>
          );
        })}
      </DividedList>
    </Block>
  );
}

/** Says which files work and where to get one. */
export function FileGuide() {
  return (
    <>
      <Card gap="$lg">
        <YStack gap="$xs">
          <Text role="heading" variant="section">
            Use the file you already have
          </Text>
          <Text color="$textMuted">
            Any list with a name and a price works. You check it before anything is saved.
          </Text>
        </YStack>
        <ExampleTable />
      </Card>
      <ListCard>
        <ListRow
          icon="point-of-sale"
          title="From your till"
          subtitle="Export your items from Square, Lightspeed, Clover, SumUp or another till."
        />
        <ListRow
          icon="grid-on"
          title="From a spreadsheet"
          subtitle={`CSV or Excel, up to ${formatCount(MAX_DATA_ROW_COUNT, 'row')} and ${MAX_FILE_SIZE_MB} MB.`}
        />
      </ListCard>
    </>
  );
}
