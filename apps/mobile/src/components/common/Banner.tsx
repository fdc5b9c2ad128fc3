import type { IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';
import { Art } from './Art';
import { Tap } from './Tap';

/** A tinted card that leads somewhere: a few lines of text, and a picture at the right. */
export function Banner({
  icon,
  tone,
  onPress,
  children,
}: {
  icon: IconName;
  tone: Tone;
  onPress(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Tap
      className="flex-row items-center gap-3 rounded-2xl px-4 py-3"
      style={{ backgroundColor: palette[tone].tint }}
      onPress={onPress}
    >
      <View className="flex-1">{children}</View>
      <Art name={icon} size={56} />
    </Tap>
  );
}
