import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppTheme } from '~/components/layout/AppTheme';
import { ErrorState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';
import { RootStack } from '~/navigation/RootStack';
import type { Services } from '~/services/services';
import { queryClient } from '~/stores/queries';
import { startApp } from '~/stores/start';
import { loadFonts } from '~/theme/fonts';

function Start({ services }: { services: Services }) {
  const { isPending, error, refetch } = useQuery({
    queryKey: ['start'],
    queryFn: () => Promise.all([loadFonts(), startApp(services)]),
    gcTime: Infinity,
  });
  useEffect(() => {
    if (!isPending) void hideAsync();
  }, [isPending]);

  if (error) return <ErrorState title={t('failed.start')} error={error} onRetry={refetch} />;
  return isPending ? null : <RootStack />;
}

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return <ErrorState title={t('failed.screen')} error={error} onRetry={resetErrorBoundary} />;
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppTheme>
              <View role="main" className="flex-1 bg-page">
                <ErrorBoundary FallbackComponent={Crashed}>
                  <Start services={services} />
                </ErrorBoundary>
              </View>
            </AppTheme>
            <StatusBar />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
