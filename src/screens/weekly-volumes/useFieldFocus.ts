import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { VolumeRow } from '@/domain/menu/volume-rows';

/** Focuses the field of any row of a virtualised list, scrolling first if it is not mounted. */
export function useFieldFocus(rows: readonly VolumeRow[]) {
  const listRef = useRef<FlashListRef<VolumeRow>>(null);
  const inputsByKeyRef = useRef(new Map<string, TextInput>());

  const registerInput = useCallback((rowKey: string, input: TextInput | null) => {
    if (input) inputsByKeyRef.current.set(rowKey, input);
    else inputsByKeyRef.current.delete(rowKey);
  }, []);

  async function focusField(index: number) {
    const inputsByKey = inputsByKeyRef.current;
    const { key } = rows[index]!;
    if (!inputsByKey.has(key)) await listRef.current?.scrollToIndex({ index });
    inputsByKey.get(key)?.focus();
  }

  return { listRef, registerInput, focusField };
}
