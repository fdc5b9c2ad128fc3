import { iconSvg, type IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** A picture-book icon. */
export function Art({ name, size }: { name: IconName; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={iconSvg(name)} width={size} height={size} />
    </View>
  );
}
