import { CameraView, useCameraPermissions, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import { goBack, useBottomClearance } from '@/hooks/navigation';
import type { TakenPhoto } from '@/services/photo-folder';
import { toast } from '@/stores/overlays';
import { Body, Button, EmptyState, RoundButton } from '../common';

export function Viewfinder({ onTaken }: { onTaken(photo: TakenPhoto): Promise<void> }): ReactNode {
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [stage, setStage] = useState<'starting' | 'ready' | 'shooting' | 'broken'>('starting');
  const clearance = useBottomClearance();

  useEffect(() => {
    // She may have allowed it in the phone's settings meanwhile.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
    return () => returns.remove();
  }, [recheck]);

  async function shoot(): Promise<void> {
    setStage('shooting');
    await camera.current
      ?.takePictureAsync()
      .then(onTaken)
      .catch(() => toast('Снимок не получился. Попробуйте ещё раз', 'error'));
    setStage('ready');
  }

  if (permission?.granted === false || stage === 'broken') {
    const allow =
      permission?.canAskAgain || Platform.OS === 'web'
        ? { title: 'Разрешить', onPress: ask }
        : { title: 'Открыть настройки', onPress: () => Linking.openSettings() };
    return (
      <Body footer={<Button look="link" title="Вернуться в чат" onPress={goBack} />}>
        <EmptyState
          icon="question"
          title="Нет доступа к камере"
          text="Готовое фото можно выбрать из галереи и без неё."
          action={permission?.granted ? undefined : allow}
        />
      </Body>
    );
  }
  return (
    <View className="flex-1 gap-4 p-4" style={{ paddingBottom: GUTTER + clearance }}>
      <View className="flex-1 overflow-hidden rounded-2xl bg-black">
        {permission && (
          <CameraView
            ref={camera}
            facing={facing}
            style={{ flex: 1 }}
            onCameraReady={() => setStage('ready')}
            onMountError={() => setStage('broken')}
          />
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <Button
          title="Снять"
          glyph="photo-camera"
          className="flex-1"
          disabled={stage === 'starting'}
          busy={stage === 'shooting'}
          onPress={shoot}
        />
        <RoundButton
          glyph="flip-camera-android"
          label="Другая камера"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </View>
  );
}
