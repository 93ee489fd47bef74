import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { motion } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Screen, ScreenHeader } from './Screen';

const SKELETON_LINE_WIDTHS = ['40%', '85%', '65%'] as const;

/** Stays blank at first, so that a fast load does not flash. */
function Skeleton() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), motion.skeletonDelayMs);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <YStack accessible role="progressbar" aria-label="Loading" paddingHorizontal="$lg" gap="$md">
      <View height="$skeletonCard" borderRadius="$card" backgroundColor="$surfaceMuted" />
      {['first', 'second'].map((key) => (
        <Card key={key} paddingVertical="$xl">
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View
              key={width}
              width={width}
              height="$iconSmall"
              borderRadius="$pill"
              backgroundColor="$surfaceMuted"
            />
          ))}
        </Card>
      ))}
    </YStack>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with a retry, or `children` once `query` has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title="This didn’t load"
      message="Tillmark could not read your saved data. Nothing has been changed."
    >
      <Button label="Try again" variant="tonal" onPress={query.refetch} />
    </EmptyState>
  );
}

/** A `QueryView` for a whole route: `children` renders the `Screen`, `title` heads the fallbacks. */
export function QueryScreen<Data>({ title, ...props }: QueryViewProps<Data> & { title: string }) {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView {...props} />
    </Screen>
  );
}
