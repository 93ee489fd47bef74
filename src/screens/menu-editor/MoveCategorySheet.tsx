import { DividedList } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { getCategoryLabel } from '@/domain/menu/menu';
import type { CategoryMove, CategoryRow } from '@/domain/menu/menu-order';

interface MoveOption {
  move: CategoryMove;
  title: string;
  icon: IconName;
}

const UPWARD_MOVES: MoveOption[] = [
  { move: 'top', title: 'Move to the top', icon: 'vertical-align-top' },
  { move: 'up', title: 'Move up', icon: 'arrow-upward' },
];

const DOWNWARD_MOVES: MoveOption[] = [
  { move: 'down', title: 'Move down', icon: 'arrow-downward' },
  { move: 'bottom', title: 'Move to the bottom', icon: 'vertical-align-bottom' },
];

interface MoveCategorySheetProps {
  row: CategoryRow;
  onMove(move: CategoryMove): void;
  onClose(): void;
}

export function MoveCategorySheet({ row, onMove, onClose }: MoveCategorySheetProps) {
  const options = [...(row.isFirst ? [] : UPWARD_MOVES), ...(row.isLast ? [] : DOWNWARD_MOVES)];
  return (
    <Sheet
      title={getCategoryLabel(row.category)}
      subtitle="To move just one item, hold it and drag."
      onClose={onClose}
    >
      <DividedList>
        {options.map(({ move, title, icon }) => (
          <ListRow
            key={move}
            icon={icon}
            title={title}
            trailing={null}
            onPress={() => onMove(move)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
