import type { Tone } from '@lukoshko/core';

export { palette, type Tone } from '@lukoshko/core';

export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 64;
/** Text follows the phone's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

const PLAYFUL: Tone[] = ['bonus', 'info', 'gift', 'primary', 'family'];

/** Tints for a row of cards, so that neighbours differ. */
export function toneInTurn(index: number): Tone {
  return PLAYFUL[index % PLAYFUL.length] ?? 'bonus';
}
