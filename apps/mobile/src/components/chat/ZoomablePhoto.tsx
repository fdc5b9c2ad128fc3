import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_ZOOM = 5;

/** A whole photo, which two fingers enlarge and one moves about. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactNode {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(Math.min(Math.max(zoom.get() * scaleChange, 1), MAX_ZOOM)),
  );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onFinalize(() => {
      if (zoom.get() > 1) return;
      x.set(withTiming(0));
      y.set(withTiming(0));
    });
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View collapsable={false} className="flex-1 overflow-hidden bg-black">
        <Animated.View style={[{ flex: 1 }, placed]}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel="Фото из чата"
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
