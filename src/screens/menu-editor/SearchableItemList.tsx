import { useDeferredValue, useState } from 'react';
import { View, XStack } from 'tamagui';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/TextField';
import { ItemList, type ItemListProps } from './ItemList';

export function SearchableItemList(props: Omit<ItemListProps, 'query'>) {
  const [searchText, setSearchText] = useState('');
  // The field shows each keystroke at once, and the list follows when there is time.
  const query = useDeferredValue(searchText.trim());
  return (
    <>
      <XStack alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingBottom="$md">
        <View flex={1}>
          <SearchField label="Search items" value={searchText} onChangeText={setSearchText} />
        </View>
        <Button
          label="Add item"
          icon="add"
          variant="tonal"
          size="medium"
          onPress={() => props.actions.addItem()}
        />
      </XStack>
      <ItemList {...props} query={query} />
    </>
  );
}
