import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { palette, type Tone } from '@/constants/theme';

/** A white card with a hairline border, or with a `tone` a tinted summary card. */
export function Panel({ tone, className = '', ...rest }: ViewProps & { tone?: Tone }): ReactNode {
  return (
    <View
      className={`rounded-2xl p-4 ${tone ? '' : 'border border-line'} ${className}`}
      style={{ backgroundColor: tone ? palette[tone].tint : palette.white }}
      {...rest}
    />
  );
}

/** A white card of Rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="rounded-2xl border border-line bg-white px-4 py-1.5">{children}</View>;
}
