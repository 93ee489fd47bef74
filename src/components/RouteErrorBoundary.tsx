import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RouteErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen hit a problem. Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() ? (
          <Button label="Go back" variant="plain" onPress={navigation.goBack} />
        ) : null}
      </EmptyState>
    </Screen>
  );
}

/** The `screenLayout` of every navigator. */
export function renderRouteErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={RouteErrorFallback}>{children}</ErrorBoundary>;
}
