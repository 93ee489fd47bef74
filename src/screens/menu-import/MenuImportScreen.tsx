import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { saveImportedItems } from '@/database/menu-import.repository';
import { listMenuSummaries } from '@/database/menu.repository';
import { getVenue } from '@/database/venue.repository';
import type { ImportResult } from '@/domain/import/import-file';
import { suggestMenuName, type ImportTarget } from '@/domain/import/target';
import type { MenuSummary } from '@/domain/menu/menu';
import type { Venue } from '@/domain/venue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { createMenuImportStore } from '@/stores/menu-import.store';
import { ColumnsStep } from './ColumnsStep';
import { ConfirmStep } from './ConfirmStep';
import { FileStep } from './FileStep';
import { ImportSummary } from './ImportSummary';
import { PreviewStep } from './PreviewStep';
import { StepHeader } from './StepHeader';
import { TargetStep } from './TargetStep';

interface ImportFlowProps {
  venue: Venue;
  menus: MenuSummary[];
  /** The menu from which the import was opened. */
  sourceMenuId?: string;
}

function ImportFlow({ venue, menus, sourceMenuId }: ImportFlowProps) {
  const navigation = useRootNavigation();
  const [store] = useState(() =>
    createMenuImportStore({
      mode: sourceMenuId ? 'APPEND' : 'NEW',
      menuId: sourceMenuId ?? menus[0]?.id ?? null,
      menuName: null,
    }),
  );
  const state = useStore(store);
  const { step, fileName, file, result, target: choice, importedMenu, goToStep } = state;

  const menuNames = menus.map((menu) => menu.name);
  const newMenuName = choice.menuName ?? suggestMenuName(fileName, menuNames);
  const chosenMenu = menus.find((menu) => menu.id === choice.menuId);
  const [target, menuName]: [ImportTarget, string] =
    choice.mode !== 'NEW' && chosenMenu
      ? [{ mode: choice.mode, menuId: chosenMenu.id }, chosenMenu.name]
      : [{ mode: 'NEW', venueId: venue.id, menuName: newMenuName }, newMenuName];

  const saveItems = useDatabaseWrite(
    (transaction, imported: ImportResult) => saveImportedItems(transaction, target, imported),
    {
      errorMessage: 'The import could not be saved. Your menus are as they were.',
      onSuccess: (id) => state.finishImport({ id, name: menuName }),
    },
  );

  // Catches the header's button, Android's back button and the iOS swipe alike.
  usePreventRemove(step !== 'FILE' && !importedMenu, () => {
    if (!saveItems.isRunning) state.goToPreviousStep();
  });

  if (importedMenu && result) {
    const { id: menuId, name } = importedMenu;
    return (
      <ImportSummary
        menuName={name}
        result={result}
        currency={venue.currency}
        onOpenMenu={() =>
          menuId === sourceMenuId
            ? navigation.goBack()
            : navigation.replace('MenuEditor', { menuId })
        }
      />
    );
  }

  return (
    <Screen>
      <StepHeader step={step} />
      {step === 'FILE' ? (
        <FileStep
          fileName={file ? fileName : null}
          onOpened={state.setFile}
          onContinue={() => goToStep('COLUMNS')}
        />
      ) : null}
      {step === 'COLUMNS' && file ? (
        <ColumnsStep
          fileName={fileName}
          file={file}
          onChangeLayout={state.setLayout}
          onChangeColumns={state.setColumns}
          onContinue={state.openPreview}
        />
      ) : null}
      {step === 'PREVIEW' && result ? (
        <PreviewStep
          result={result}
          currency={venue.currency}
          onBack={state.goToPreviousStep}
          onContinue={() => goToStep('TARGET')}
        />
      ) : null}
      {step === 'TARGET' ? (
        <TargetStep
          menus={menus}
          choice={choice}
          newMenuName={newMenuName}
          onChange={state.updateTarget}
          onContinue={() => goToStep('CONFIRM')}
        />
      ) : null}
      {step === 'CONFIRM' && result ? (
        <ConfirmStep
          fileName={fileName}
          result={result}
          target={target}
          menuName={menuName}
          saveItems={saveItems}
        />
      ) : null}
    </Screen>
  );
}

export function MenuImportScreen({ route }: RouteProps<'MenuImport'>) {
  const { venueId, menuId } = route.params;
  const query = useDatabaseQuery(['menuImport', venueId], async (transaction) => ({
    venue: await getVenue(transaction, venueId),
    menus: await listMenuSummaries(transaction, venueId),
  }));
  return (
    <QueryScreen title="Import a menu" query={query}>
      {({ venue, menus }) => <ImportFlow venue={venue} menus={menus} sourceMenuId={menuId} />}
    </QueryScreen>
  );
}
