import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { styled, View, YStack } from 'tamagui';

export const Card = styled(YStack, {
  backgroundColor: '$surface',
  borderRadius: '$card',
  padding: '$lg',
  gap: '$md',
});

/** A recessed area inside a card or a sheet. */
export const Block = styled(YStack, {
  backgroundColor: '$background',
  borderRadius: '$block',
  paddingHorizontal: '$lg',
  paddingVertical: '$md',
  gap: '$sm',
});

export const Divider = styled(View, { height: '$hairline', backgroundColor: '$border' });

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <YStack>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 ? <Divider /> : null}
            {child}
          </Fragment>
        ))}
    </YStack>
  );
}

/** A card of rows. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card paddingVertical="$xs">
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that adjacent rows look like one `ListCard`. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = !isFirst,
  children,
}: CardSegmentProps) {
  const topRadius = isFirst ? '$card' : '$none';
  const bottomRadius = isLast ? '$card' : '$none';
  return (
    <YStack
      backgroundColor="$surface"
      paddingHorizontal="$lg"
      paddingTop={isFirst ? '$xs' : '$none'}
      paddingBottom={isLast ? '$xs' : '$none'}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {hasDivider ? <Divider /> : null}
      {children}
    </YStack>
  );
}
