import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CardBarcode } from '@/components/card/CardBarcode';
import { Loaded, PanelSkeleton, Screen } from '@/components/common';
import { useBrightScreen } from '@/hooks/brightness';
import { useCard } from '@/hooks/card';

export default function FullBarcode(): ReactNode {
  const { width, height } = useWindowDimensions();
  useBrightScreen();
  return (
    <Screen
      title="Покажите на кассе"
      guest={{ icon: 'card', text: 'Карта появится сразу после входа.' }}
      offlineText="Нет сети. Штрихкод работает и без неё."
    >
      <Loaded query={useCard()} skeleton={<PanelSkeleton />}>
        {({ number }) => (
          <View className="flex-1 items-center justify-center overflow-hidden">
            <View style={{ transform: [{ rotate: '90deg' }] }}>
              <CardBarcode number={number} width={height * 0.68} height={Math.min(width * 0.6, 280)} />
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
