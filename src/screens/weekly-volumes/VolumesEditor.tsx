import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { View } from 'tamagui';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { ScreenList } from '@/components/ScreenBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { updatePriceLines } from '@/database/menu-item.repository';
import { getCategoryLabel, type Menu } from '@/domain/menu/menu';
import {
  countInvalidVolumes,
  findNextFieldIndex,
  hasInvalidVolume,
  listVolumeChanges,
  type VolumeChange,
} from '@/domain/menu/volume-edits';
import { listVolumeRows, type VolumeRow } from '@/domain/menu/volume-rows';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { createVolumeEditsStore } from '@/stores/volume-edits.store';
import { useFieldFocus } from './useFieldFocus';
import { VolumeField } from './VolumeField';
import { VolumesFooter } from './VolumesFooter';

function Introduction() {
  return (
    <Notice title="How many do you sell in a usual week?">
      A good guess will do. A total that you type is split evenly between the sizes.
    </Notice>
  );
}

export function VolumesEditor({ menu, currency }: { menu: Menu; currency: string }) {
  const navigation = useRootNavigation();
  const [store] = useState(createVolumeEditsStore);
  const rows = useMemo(() => listVolumeRows(menu.items), [menu.items]);
  const { listRef, registerInput, focusField } = useFieldFocus(rows);
  const hasChanges = useStore(
    store,
    ({ edits }) => listVolumeChanges(edits).length > 0 || countInvalidVolumes(edits) > 0,
  );
  const { discardDialog, leaveWithoutAsking } = useUnsavedChangesGuard(hasChanges);

  const saveVolumes = useDatabaseWrite(
    (transaction, changes: VolumeChange[]) =>
      updatePriceLines(
        transaction,
        menu.id,
        'weekly_volume',
        changes.map(({ line, volume }) => ({ ...line, value: volume })),
      ),
    {
      errorMessage: 'The volumes could not be saved. What you typed is still here.',
      onSuccess: () => leaveWithoutAsking(navigation.goBack),
    },
  );

  function handleSave() {
    const { edits } = store.getState();
    const invalidIndex = rows.findIndex((row) => hasInvalidVolume(edits, row.key));
    return invalidIndex >= 0 ? focusField(invalidIndex) : saveVolumes.run(listVolumeChanges(edits));
  }

  function handleNext(index: number) {
    const nextIndex = findNextFieldIndex(rows, store.getState().edits, index);
    return nextIndex === null ? Keyboard.dismiss() : focusField(nextIndex);
  }

  function renderRow({ item: row, index }: { item: VolumeRow; index: number }) {
    if (row.type === 'category') {
      return (
        <View paddingVertical="$md">
          <SectionHeader
            title={getCategoryLabel(row.category)}
            accessory={<Text variant="hint">Sold a week</Text>}
          />
        </View>
      );
    }
    return (
      <VolumeField
        row={row}
        store={store}
        currency={currency}
        isLastField={index === rows.length - 1}
        registerInput={registerInput}
        onNext={() => handleNext(index)}
      />
    );
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={Introduction}
      />
      <VolumesFooter
        items={menu.items}
        store={store}
        currency={currency}
        isSaving={saveVolumes.isRunning}
        onSave={handleSave}
      />
      {discardDialog}
    </>
  );
}
