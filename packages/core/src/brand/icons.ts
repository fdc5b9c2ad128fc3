import { palette } from './palette';

const { olive, cream, leaf, honey, orange, brown } = palette.art;
const { white } = palette;

const thin = (d: string): string => `<path fill="none" stroke-width="2" d="${d}"/>`;
const shape = (fill: string, d: string): string => `<path fill="${fill}" d="${d}"/>`;
const disc = (fill: string, x: number, y: number, r: number): string =>
  `<circle fill="${fill}" cx="${x}" cy="${y}" r="${r}"/>`;
const dot = (x: number, y: number): string => `<circle fill="${olive}" stroke="none" cx="${x}" cy="${y}" r="1.8"/>`;
const box = (fill: string, x: number, y: number, width: number, height: number, radius: number): string =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

// prettier-ignore
const drawings = {
  logo: [shape('none', 'M12 23C12 2 36 2 36 23'), disc(leaf, 21, 21, 5), disc(cream, 29, 22, 4), shape(orange, 'M8 27h32l-3 11a6 6 0 0 1-6 5H17a6 6 0 0 1-6-5z'), thin('M18 29l1 13M30 29l-1 13M11 35h26'), box(honey, 5, 22, 38, 7, 3.5)],
  home: [shape(cream, 'M10 22h28v17a3 3 0 0 1-3 3H13a3 3 0 0 1-3-3z'), shape(brown, 'M32 8h5v10h-5z'), shape(leaf, 'M5 24Q14 13 24 6q10 7 19 18z'), disc(honey, 24, 32, 5), thin('M24 27v10M19 32h10')],
  catalogue: [box(honey, 5, 25, 18, 17, 3), disc(leaf, 34.5, 33.5, 8.5), shape(orange, 'M24 5l11 16H13z'), disc(cream, 14, 33.5, 2.8)],
  card: [box(honey, 4, 10, 40, 29, 6), box(white, 10, 17, 28, 15, 3), thin('M15 21v7M19 21v7M25 21v7M29 21v7M33 21v7')],
  chats: [shape(leaf, 'M26 19h11a7 7 0 0 1 7 7v4a7 7 0 0 1-4 6v6l-7-5h-7a7 7 0 0 1-7-7z'), shape(cream, 'M12 7h14a8 8 0 0 1 8 8v5a8 8 0 0 1-8 8h-9l-8 6v-7a8 8 0 0 1-5-7v-5a8 8 0 0 1 8-8z'), shape('none', 'M14 17q5 6 10 0')],
  family: [shape(leaf, 'M5 42c0-10 5-15 13-15s13 5 13 15z'), disc(cream, 18, 15, 8), shape(honey, 'M27 42c0-6 3-9 8-9s8 3 8 9z'), disc(cream, 35, 25, 5.5)],
  notices: [disc(orange, 24, 38, 5), shape(cream, 'M8 36c4-4 4-8 4-15a12 13 0 0 1 24 0c0 7 0 11 4 15z'), shape('none', 'M24 4v4')],
  cart: [shape(honey, 'M11 13h32l-4 17H15z'), shape('none', 'M4 7h6l6 28h22'), thin('M23 18l1 7M32 18l-1 7'), disc(leaf, 19, 41, 3.5), disc(leaf, 35, 41, 3.5)],
  heart: [shape(orange, 'M24 42C10 32 5 25 5 18a10 10 0 0 1 19-4 10 10 0 0 1 19 4c0 7-5 14-19 24z'), thin('M11 18q0-4 4-4')],
  parcel: [box(orange, 7, 17, 34, 25, 3), shape(honey, 'M7 18l5-11h24l5 11z'), shape(cream, 'M20 7h8v21l-4-3-4 3z'), thin('M12 36h8')],
  gift: [box(cream, 8, 22, 32, 21, 3), shape(orange, 'M24 15C10 16 10 4 17 5c4 1 6 5 7 10 1-5 3-9 7-10 7-1 7 11-7 10z'), box(leaf, 5, 15, 38, 9, 3), shape(orange, 'M20 15h8v28h-8z')],
  search: [shape(brown, 'M28 33l5-5 10 10a3.5 3.5 0 0 1-5 5z'), disc(cream, 20, 20, 15), thin('M11 19q1-7 8-8')],
  pin: [shape(leaf, 'M24 44C14 34 9 27 9 19a15 15 0 0 1 30 0c0 8-5 15-15 25z'), disc(cream, 24, 19, 6)],
  store: [box(cream, 8, 19, 32, 23, 2), shape(leaf, 'M9 7h30l5 12a5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0z'), shape(orange, 'M26 30h8v12h-8z'), box(white, 13, 30, 8, 6, 1)],
  news: [box(cream, 7, 6, 34, 36, 5), box(leaf, 13, 13, 10, 10, 2), thin('M28 14h7M28 21h7M13 29h22M13 35h15')],
  question: [disc(honey, 24, 24, 19), shape('none', 'M18 19a6 6 0 1 1 9 5q-3 2-3 5'), dot(24, 35)],
  cloud: [shape(cream, 'M13 38a9 9 0 0 1-1-18 12 12 0 0 1 23-2 10 10 0 0 1 0 20z'), dot(19, 25), dot(29, 25), thin('M20 32q4-3 8 0')],
  star: [shape(honey, 'M24 5l6 12 13 2-9.5 9.5L36 42l-12-6.5L12 42l2.5-13.5L5 19l13-2z'), dot(20, 23), dot(28, 23), thin('M21 28q3 3 6 0')],
  tag: [shape(orange, 'M6 9a3 3 0 0 1 3-3h14l19 19a3 3 0 0 1 0 4L29 42a3 3 0 0 1-4 0L6 23z'), disc(cream, 15, 15, 3.2), thin('M22 28l6-6M27 33l6-6')],
  done: [disc(leaf, 24, 24, 19), shape(cream, 'M12 25l4-4 5 5 11-11 4 4-15 15z')],
  doctor: [shape('none', 'M17 14v-4a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v4'), box(cream, 5, 14, 38, 28, 6), shape(leaf, 'M21 20h6v5h5v6h-5v5h-6v-5h-5v-6h5z')],
  baby: [disc(cream, 7, 27, 3.5), disc(cream, 41, 27, 3.5), disc(cream, 24, 26, 16), shape('none', 'M24 15c-6-2-4-10 2-10'), dot(18, 25), dot(30, 25), shape(orange, 'M19 31h10a5 5 0 0 1-10 0z')],
  cake: [box(orange, 7, 23, 34, 19, 4), shape(cream, 'M7 27a5 5 0 0 1 5-5h24a5 5 0 0 1 5 5v2c-3 5-8 5-11 0-3 5-9 5-12 0-3 5-8 5-11 0z'), shape('none', 'M24 22v-7'), shape(honey, 'M24 4c5 5 4 10 0 10s-5-5 0-10z')],
  pram: [shape(honey, 'M6 21A16 16 0 0 1 22 5v16z'), shape(leaf, 'M6 21h31a13 13 0 0 1-13 13h-5A13 13 0 0 1 6 21z'), shape('none', 'M37 21v-6q1-4 7-4'), disc(cream, 13, 39, 4.5), disc(cream, 31, 39, 4.5)],
  clothes: [shape(leaf, 'M17 7q7 7 14 0l13 8-5 9-4-2v19H13V22l-4 2-5-9z'), disc(honey, 24, 26, 4.5)],
  boot: [shape(orange, 'M9 9h16v13c3 5 18 3 18 14H9z'), box(cream, 7, 35, 38, 7, 3), box(leaf, 7, 6, 20, 7, 3), thin('M20 19h5M22 26l4-3')],
  bear: [disc(brown, 11, 12, 6), disc(brown, 37, 12, 6), disc(orange, 24, 26, 17), disc(cream, 24, 32, 7), dot(17, 22), dot(31, 22), dot(24, 30), thin('M24 30v4')],
  bottle: [shape(orange, 'M18 15c0-4 3-4 3-8a3 3 0 0 1 6 0c0 4 3 4 3 8z'), box(cream, 14, 19, 20, 25, 6), box(leaf, 14, 14, 20, 7, 3), thin('M15 28h7M15 35h7')],
  nappy: [shape(cream, 'M5 12h38v9c0 11-8 19-19 19S5 32 5 21z'), thin('M6 25q11 1 12 14M42 25q-11 1-12 14'), box(leaf, 5, 12, 11, 7, 2), box(leaf, 32, 12, 11, 7, 2)],
  duck: [shape(orange, 'M11 14l-8 3 8 4z'), shape(honey, 'M14 24a9.5 9.5 0 1 1 12 0c6 3 12 1 17-3 2 13-5 21-19 21C9 42 6 31 14 24z'), dot(18, 15), thin('M21 32q6 6 13-1')],
  cot: [box(cream, 8, 16, 32, 18, 1), thin('M16 16v14M24 16v14M32 16v14'), box(leaf, 8, 30, 32, 7, 1), box(orange, 4, 8, 6, 35, 3), box(orange, 38, 8, 6, 35, 3)],
  book: [shape(leaf, 'M4 14h40v26H4z'), shape(cream, 'M24 12Q17 6 8 8v26q9-2 16 4 7-6 16-4V8q-9-2-16 4z'), thin('M24 12v25M13 17l6 1M13 24l6 1M29 18l6-1M29 25l6-1')],
  paints: [shape(cream, 'M24 5C12 5 4 14 4 25s9 18 18 18c7 0 2-9 9-10 5-1 13 1 13-9C44 13 35 5 24 5z'), disc(leaf, 14, 27, 3.6), disc(orange, 20, 15, 3.6), disc(honey, 33, 19, 3.6)],
  ball: [disc(cream, 24, 24, 19), shape(leaf, 'M24 5a19 19 0 0 0 0 38C12 34 12 14 24 5z'), shape(orange, 'M24 5a19 19 0 0 1 0 38c12-9 12-29 0-38z')],
  satchel: [shape('none', 'M18 10a6 6 0 0 1 12 0'), box(leaf, 8, 10, 32, 33, 9), box(honey, 15, 26, 18, 12, 3), thin('M9 20h30M24 26v4')],
} satisfies Record<string, string[]>;

export type IconName = keyof typeof drawings;
export const ICON_NAMES = Object.keys(drawings) as [IconName, ...IconName[]];

/** A picture-book icon as SVG text, for the app and the office alike. */
export function iconSvg(name: IconName): string {
  const pen = `stroke="${olive}" stroke-width="2.6" stroke-linejoin="round" stroke-linecap="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><g ${pen}>${drawings[name].join('')}</g></svg>`;
}
