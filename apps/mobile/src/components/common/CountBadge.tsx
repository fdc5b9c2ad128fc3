import type { IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { Art } from './Art';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** A red count; nothing at zero. Whatever holds it should say the count in its label. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-error-fill px-1 ${className}`}
    >
      <Txt kind="tiny" maxFontSizeMultiplier={1} style={{ color: palette.error.label }}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

/** A header button with a count, such as the bell or the cart. */
export function BadgedButton({
  icon,
  label,
  count,
  onPress,
}: {
  icon: IconName;
  label: string;
  count: number;
  onPress(): void;
}): ReactNode {
  return (
    <Tap
      aria-label={count > 0 ? `${label}: ${count}` : label}
      className="items-center justify-center"
      onPress={onPress}
    >
      <Art name={icon} size={30} />
      <CountBadge count={count} className="absolute right-0 top-0" />
    </Tap>
  );
}
