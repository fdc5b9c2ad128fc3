import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { feelTap } from '@/utils/haptics';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
}

/** Anything that can be pressed: at least 44 points, with a role, a pressed look and a light haptic. */
export function Tap({ onPress, className = '', ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPress={() => {
        feelTap();
        onPress();
      }}
      {...rest}
    />
  );
}
