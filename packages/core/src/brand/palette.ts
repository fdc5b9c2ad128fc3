import colours from './palette.json' with { type: 'json' };

/** The one palette. It is JSON so that Tailwind's and Expo's configs can read it too. */
export const palette = colours;

/** A colour role: `fill` carries `label`; `text` reads on white and on `tint`. */
export type Tone = 'primary' | 'bonus' | 'family' | 'info' | 'gift' | 'error' | 'neutral';
