import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScreenBody } from '@/components/ScreenBody';
import type { Menu } from '@/domain/menu/menu';
import { ItemSourceRows } from './ItemSourceRows';

interface EmptyMenuProps {
  menu: Menu;
  header: ReactNode;
  onAddItem(): void;
}

export function EmptyMenu({ menu, header, onAddItem }: EmptyMenuProps) {
  return (
    <ScreenBody>
      {header}
      <EmptyState
        icon="restaurant-menu"
        title="Add your first item"
        message="A name and a price are enough. Start with your best sellers."
      >
        <Button label="Add item" icon="add" onPress={onAddItem} />
      </EmptyState>
      <Card paddingVertical="$xs">
        <ItemSourceRows menu={menu} />
      </Card>
    </ScreenBody>
  );
}
