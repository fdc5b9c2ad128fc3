import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/providers/services';
import { EmptyState } from '../common';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReports } = useServices();
  useEffect(() => crashReports.report(error), [crashReports, error]);
  return (
    <View className="flex-1 bg-white p-4">
      <EmptyState
        icon="cloud"
        title="Ой, что-то сломалось"
        text="Ваши заказы и бонусы в порядке. Попробуйте открыть приложение заново."
        action={{ title: 'Открыть заново', onPress: retry }}
      />
    </View>
  );
}
