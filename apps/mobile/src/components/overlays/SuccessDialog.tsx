import { useEffect, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useOverlays } from '@/stores/overlays';
import { EmptyState } from '../common';

const close = (): void => useOverlays.setState({ success: null });

export function SuccessDialog(): ReactNode {
  const success = useOverlays((overlays) => overlays.success);
  const scale = useSharedValue(0.8);
  useEffect(() => scale.set(success ? withSpring(1, { duration: 300, dampingRatio: 0.6 }) : 0.8), [success, scale]);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (!success) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={success.title} onRequestClose={close}>
      <View className="flex-1 justify-center bg-black/40 p-6">
        <Animated.View style={spring}>
          <View className="rounded-3xl bg-white px-4">
            <EmptyState {...success} action={{ title: 'Отлично', onPress: close }} />
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
