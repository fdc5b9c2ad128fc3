import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { palette } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends Omit<TapProps, 'children'> {
  title: string;
  chosen?: boolean;
  glyph?: GlyphName;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox' | 'button';
  children?: ReactNode;
}

export function Chip({ title, chosen = false, glyph, role = 'radio', disabled, children, ...rest }: Props): ReactNode {
  const ground = chosen ? 'bg-primary-fill' : 'bg-neutral-tint';
  const color = chosen ? palette.primary.label : palette.neutral.text;
  return (
    <Tap
      role={role}
      aria-label={title}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={disabled}
      className={`max-w-72 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${disabled ? 'border border-dashed border-outline' : ground}`}
      {...rest}
    >
      {glyph && <Glyph name={glyph} size={18} color={color} />}
      <Txt
        kind="control"
        numberOfLines={1}
        className={`shrink ${disabled ? 'line-through' : ''}`}
        style={{ color: disabled ? palette.caption : color }}
      >
        {title}
      </Txt>
      {children}
    </Tap>
  );
}

/** Chips that wrap onto further lines. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** A line of chips or cards that scrolls sideways, out to the screen's edges. */
export function Rail({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
