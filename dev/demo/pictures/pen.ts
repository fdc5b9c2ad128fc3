// Drawings share the emoji's 32 × 32 grid and flat style.

/** Placeholders, filled in with the product's colour and motif when it is drawn. */
export const MAIN = '{main}';
export const DARK = '{dark}';
export const LIGHT = '{light}';
export const MOTIF = '{motif}';

export const INK = '#433B6B';
export const STEEL = '#B4ACBC';
export const WHITE = '#FFFFFF';
export const SHADE = '#DAD5E4';
export const WOOD = '#E5AC66';
export const RED = '#F8534F';
export const ORANGE = '#FF9436';
export const YELLOW = '#FCD53F';
export const GREEN = '#86D72F';
export const BLUE = '#26B3F2';

export const shape = (fill: string, d: string): string => `<path fill="${fill}" d="${d}"/>`;

export const line = (stroke: string, width: number, d: string): string =>
  `<path fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${d}"/>`;

export const box = (fill: string, x: number, y: number, width: number, height: number, radius = 1): string =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

export const dot = (fill: string, x: number, y: number, radius: number, radiusY = radius): string =>
  `<ellipse fill="${fill}" cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}"/>`;

export const ring = (stroke: string, width: number, x: number, y: number, radius: number): string =>
  `<circle fill="none" stroke="${stroke}" stroke-width="${width}" cx="${x}" cy="${y}" r="${radius}"/>`;

export const wheel = (x: number, y: number, radius: number): string =>
  dot(INK, x, y, radius) + dot(WHITE, x, y, radius * 0.6) + dot(STEEL, x, y, radius * 0.25);

/** A whole drawing, shrunk to `size` and centred on a point. */
export const inset = (x: number, y: number, size: number, ...parts: string[]): string =>
  `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 32})">${parts.join('')}</g>`;

/** The parts and their mirror image. */
export const pair = (...parts: string[]): string =>
  `${parts.join('')}<g transform="matrix(-1 0 0 1 32 0)">${parts.join('')}</g>`;
