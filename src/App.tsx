import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TamaguiProvider } from 'tamagui';

import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupErrorScreen } from '@/screens/startup/StartupErrorScreen';
import type { Services } from '@/services/services';
import { startServices } from '@/services/start-services';
import { fontAssets } from '@/theme/fonts';
import { tamaguiConfig } from '@/theme/tamagui.config';

interface AppProps {
  services: Services;
  /** Rendered above the screens, with access to the open database. */
  children?: ReactNode;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The data is local and changes only through writes, each of which invalidates it. A result
      // that no screen uses is dropped at once, so a form never opens on outdated values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

function AppContent({ services, children }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startServices(services),
    staleTime: 'static',
  });
  const isReady = (areFontsLoaded || fontError !== null) && startup.isFetched;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.isError)
    return <StartupErrorScreen error={startup.error} onRetry={startup.refetch} />;
  if (!startup.data) return null;
  return (
    <ServicesContext value={startup.data}>
      <RootNavigator />
      {children}
      <ToastHost edge="bottom" />
    </ServicesContext>
  );
}

export function App(props: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <AppContent {...props} />
            </QueryClientProvider>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
