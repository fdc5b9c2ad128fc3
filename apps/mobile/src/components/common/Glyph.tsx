import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

/** A small icon. It is decoration: whatever holds it carries the label. */
export function Glyph({
  name,
  size = 22,
  color = palette.neutral.text,
}: {
  name: GlyphName;
  size?: number;
  color?: string;
}): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}

export function GlyphCircle({ name, tone = 'primary' }: { name: GlyphName; tone?: Tone }): ReactNode {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: palette[tone].tint }}
    >
      <Glyph name={name} size={20} color={palette[tone].text} />
    </View>
  );
}
