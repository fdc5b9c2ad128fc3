import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, palette, type Tone } from '@/constants/theme';

const KINDS = {
  display: { font: 'text-2xl font-bold', color: palette.ink },
  title: { font: 'text-xl font-bold', color: palette.ink },
  heading: { font: 'text-lg font-bold leading-6', color: palette.ink },
  strong: { font: 'text-base font-bold leading-5', color: palette.ink },
  body: { font: 'text-base', color: palette.neutral.text },
  label: { font: 'text-sm font-medium', color: palette.neutral.text },
  control: { font: 'text-sm font-bold', color: palette.neutral.text },
  caption: { font: 'text-sm', color: palette.caption },
  tiny: { font: 'text-xs font-bold', color: palette.caption },
};

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

/** All text in the app, in one of the type scale's kinds. */
export function Txt({ kind = 'body', tone, className = '', style, ...rest }: Props): ReactNode {
  const { font, color } = KINDS[kind];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${font} ${className}`}
      style={[{ color: tone ? palette[tone].text : color }, style]}
      {...rest}
    />
  );
}
