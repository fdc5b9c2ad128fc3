import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  main: { box: 'bg-primary-fill', color: palette.primary.label },
  outline: { box: 'border-2 border-primary-fill bg-white', color: palette.primary.text },
  soft: { box: 'bg-primary-tint', color: palette.primary.text },
  link: { box: '', color: palette.primary.text },
  danger: { box: 'bg-error-tint', color: palette.error.text },
};
const DISABLED = { box: 'bg-neutral-tint', color: palette.caption };

interface Props extends TapProps {
  title: string;
  look?: keyof typeof LOOKS;
  glyph?: GlyphName;
  small?: boolean;
  /** Its action is under way, so it takes no second press. */
  busy?: boolean;
}

export function Button({
  title,
  look = 'main',
  glyph,
  small,
  busy,
  disabled,
  className = '',
  ...rest
}: Props): ReactNode {
  const { box, color } = disabled ? DISABLED : LOOKS[look];
  return (
    <Tap
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 px-3 py-1 ${small ? 'rounded-xl' : 'rounded-2xl'} ${box} ${className}`}
      style={small ? undefined : { minHeight: 52 }}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : glyph && <Glyph name={glyph} size={20} color={color} />}
      <Txt kind={small ? 'control' : 'strong'} className="shrink text-center" style={{ color }}>
        {title}
      </Txt>
    </Tap>
  );
}
