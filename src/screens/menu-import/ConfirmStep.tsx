import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { formatCount, formatNumber } from '@/domain/count';
import { countExistingNames } from '@/domain/import/existing-menu';
import type { ImportResult } from '@/domain/import/import-file';
import type { ImportMode, ImportTarget } from '@/domain/import/target';
import type { MenuItemDraft } from '@/domain/menu/menu';
import type { Action } from '@/hooks/useAction';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import { CountsCard } from './CountsCard';

const TARGET_LABELS: Record<ImportMode, string> = {
  NEW: 'Into a new menu',
  APPEND: 'Adding to this menu',
  REPLACE: 'Replacing this menu',
};

interface ConfirmStepProps {
  fileName: string;
  result: ImportResult;
  target: ImportTarget;
  menuName: string;
  saveItems: Action<ImportResult>;
}

interface EffectProps {
  result: ImportResult;
  existingItems: MenuItemDraft[];
}

function ReplaceEffect({ result, existingItems }: EffectProps) {
  if (existingItems.length === 0) return null;
  const title = `Deletes the ${formatCount(existingItems.length, 'item')} on this menu.`;
  return (
    <Notice tone="danger" icon="warning" title={title}>
      {result.hasVolumes
        ? 'Saved plans are kept. Weekly volumes come from the file.'
        : 'Saved plans are kept, and so are the weekly volumes of items that match.'}
    </Notice>
  );
}

function AppendEffect({ result, existingItems }: EffectProps) {
  const count = countExistingNames(result.items, existingItems);
  if (count === 0) {
    return <Notice icon="check-circle">None of these names is on the menu yet.</Notice>;
  }
  const title = `${formatNumber(count)} of these names ${count === 1 ? 'is' : 'are'} already on the menu.`;
  return (
    <Notice tone="warning" icon="content-copy" title={title}>
      You will have both. To update prices instead, go back and replace the menu.
    </Notice>
  );
}

function Confirmation(props: ConfirmStepProps & { children?: ReactNode }) {
  const { fileName, result, target, menuName, saveItems, children } = props;
  const itemsText = formatCount(result.items.length, 'item');
  const isReplacing = target.mode === 'REPLACE';
  return (
    <>
      <ScreenBody>
        <CountsCard label="Ready to import" result={result} />
        {children}
        <ListCard>
          <ListRow icon="description" title={fileName} subtitle="From this file" />
          <ListRow icon="restaurant-menu" title={menuName} subtitle={TARGET_LABELS[target.mode]} />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={`${isReplacing ? 'Replace with' : 'Import'} ${itemsText}`}
          variant={isReplacing ? 'danger' : 'solid'}
          isBusy={saveItems.isRunning}
          onPress={() => saveItems.run(result)}
        />
      </ScreenFooter>
    </>
  );
}

function ExistingMenuConfirmation({ menuId, ...props }: ConfirmStepProps & { menuId: string }) {
  const Effect = props.target.mode === 'REPLACE' ? ReplaceEffect : AppendEffect;
  return (
    <QueryView query={useMenuWithVenue(menuId)}>
      {({ menu }) => (
        <Confirmation {...props}>
          <Effect result={props.result} existingItems={menu.items} />
        </Confirmation>
      )}
    </QueryView>
  );
}

export function ConfirmStep(props: ConfirmStepProps) {
  const { target } = props;
  if (target.mode === 'NEW') return <Confirmation {...props} />;
  return <ExistingMenuConfirmation {...props} menuId={target.menuId} />;
}
