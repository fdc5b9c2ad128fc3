import type { ReactNode } from 'react';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

const GROUNDS = { grey: 'bg-neutral-tint', white: 'bg-white', green: 'bg-primary-fill', none: '' };

interface Props extends TapProps {
  glyph: GlyphName;
  label: string;
  ground?: keyof typeof GROUNDS;
  color?: string;
}

export function RoundButton({ glyph, label, ground = 'grey', color, className = '', ...rest }: Props): ReactNode {
  return (
    <Tap
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${GROUNDS[ground]} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Glyph name={glyph} color={color} />
    </Tap>
  );
}
