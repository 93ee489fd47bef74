import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/ScreenBody';
import { SearchField } from '@/components/TextField';
import type { PriceListRow } from './price-list-rows';
import type { PriceFilter } from './usePriceFilter';

export function SearchToggle({ filter }: { filter: PriceFilter }) {
  const isSearching = filter.searchText !== null;
  return (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={isSearching ? 'Close search' : 'Search prices'}
      onPress={() => filter.setSearchText(isSearching ? null : '')}
    />
  );
}

interface PriceListProps {
  filter: PriceFilter;
  renderRow(row: PriceListRow): ReactElement;
  /** The cards above the prices. A search hides them. */
  children: ReactNode;
}

/** A plan's virtualised prices. The filter chips pin themselves once the cards scroll away. */
export function PriceList({ filter, renderRow, children }: PriceListProps) {
  const { rows, searchText, setSearchText } = filter;
  const listRef = useRef<FlashListRef<PriceListRow>>(null);
  const [cardsHeight, setCardsHeight] = useState(Infinity);
  const [isPastCards, setIsPastCards] = useState(false);
  const isSearching = searchText !== null;

  const chips = (
    <ChipGroup
      label="Show prices"
      options={filter.options}
      value={filter.filterName}
      onChange={(filterName) => {
        filter.setFilterName(filterName);
        if (isSearching) listRef.current?.scrollToOffset({ offset: 0 });
        else if (isPastCards) listRef.current?.scrollToOffset({ offset: cardsHeight });
      }}
    />
  );

  return (
    <YStack flex={1}>
      {isSearching ? (
        <YStack paddingHorizontal="$lg" gap="$sm">
          <SearchField
            label="Search by name or category"
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
          />
          {chips}
        </YStack>
      ) : null}
      <ScreenList
        // A search starts at the top, and so does the return from it.
        key={String(isSearching)}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        onLoad={() => setIsPastCards(false)}
        onScroll={(event) => setIsPastCards(event.nativeEvent.contentOffset.y > cardsHeight)}
        ListHeaderComponent={
          isSearching ? null : (
            <>
              <YStack
                gap="$md"
                paddingBottom="$sm"
                onLayout={(event) => setCardsHeight(event.nativeEvent.layout.height)}
              >
                {children}
              </YStack>
              {chips}
            </>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No prices match"
            message="Try another filter or a different search."
          />
        }
        ListFooterComponent={
          <View paddingTop="$md">
            <Disclaimer />
          </View>
        }
      />
      {isPastCards && !isSearching ? (
        <View
          position="absolute"
          top={0}
          left={0}
          right={0}
          paddingHorizontal="$lg"
          backgroundColor="$background"
        >
          {chips}
        </View>
      ) : null}
    </YStack>
  );
}
