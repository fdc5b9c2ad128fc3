import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER } from '@/constants/theme';

/** The button area at the bottom of a screen or a sheet. `bottomInset` is the height covered by system bars. */
export function Footer({ bottomInset, className = '', ...viewProps }: ViewProps & { bottomInset: number }): ReactNode {
  return (
    <View
      className={`gap-2 border-t border-neutral-tint bg-white px-4 pt-3 ${className}`}
      style={{ paddingBottom: Math.max(bottomInset, GUTTER) }}
      {...viewProps}
    />
  );
}
