import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/tokens';

/** Keeps a focused field and its message above a `ScreenFooter` that sits on the keyboard. */
const FOCUSED_FIELD_CLEARANCE = size.buttonLarge + 2 * space.md + size.row;

function KeyboardScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** Returns the padding of a screen's scrolling content, clear of the home bar or the tab bar. */
export function useContentPadding(isUnderTabBar = false) {
  const insets = useSafeAreaInsets();
  const tabBarClearance = isUnderTabBar ? size.tabBar + space.lg : 0;
  return { paddingHorizontal: space.lg, paddingBottom: insets.bottom + space.lg + tabBarClearance };
}

interface ScreenBodyProps {
  isUnderTabBar?: boolean;
  children: ReactNode;
}

/** The scrolling part of a screen. It spaces its children as cards. */
export function ScreenBody({ isUnderTabBar, children }: ScreenBodyProps) {
  const padding = useContentPadding(isUnderTabBar);
  return (
    <KeyboardScrollView
      tabIndex={0}
      style={{ flex: 1 }}
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: space.md }}
    >
      {children}
    </KeyboardScrollView>
  );
}

interface ScreenListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  isUnderTabBar?: boolean;
}

/** The virtualised counterpart of `ScreenBody`. Rows are recycled, so they must hold no state. */
export function ScreenList<Row>({ isUnderTabBar, ...props }: ScreenListProps<Row>) {
  const padding = useContentPadding(isUnderTabBar);
  return (
    <FlashList
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={KeyboardScrollView}
      {...props}
    />
  );
}
