import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A grey block, sized by its classes. */
export function Bone({ className }: { className: string }): ReactNode {
  return <View className={`rounded-2xl bg-neutral-tint ${className}`} />;
}

/** Bones in the shape of the content that is loading. Reanimated stills them under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Загрузка" style={[{ gap: 12 }, pulse]}>
      {children}
    </Animated.View>
  );
}

export function RowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((row) => (
        <View key={row} className="flex-row items-center gap-3 py-1">
          <Bone className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <Bone className="h-4 w-2/3" />
            <Bone className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function TextSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone className="mb-2 h-7 w-3/4" />
      <Bone className="h-4" />
      <Bone className="h-4" />
      <Bone className="h-4" />
      <Bone className="h-4 w-1/2" />
    </Skeleton>
  );
}

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <View key={index} className="gap-2 pb-3">
          <Bone className="h-4 w-1/3" />
          <Bone className="h-12" />
        </View>
      ))}
    </Skeleton>
  );
}

/** For a screen that starts with one large panel, such as the card or an order's timeline. */
export function PanelSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone className="h-72" />
      <Bone className="h-16" />
    </Skeleton>
  );
}
