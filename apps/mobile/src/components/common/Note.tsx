import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

/** A tinted line of advice or warning. */
export function Note({
  text,
  tone = 'info',
  glyph = 'info',
  className = '',
}: {
  text: string;
  tone?: Tone;
  glyph?: GlyphName;
  className?: string;
}): ReactNode {
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-xl px-3 py-2.5 ${className}`}
      style={{ backgroundColor: palette[tone].tint }}
    >
      <Glyph name={glyph} size={20} color={palette[tone].text} />
      <Txt kind="caption" tone={tone} className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
