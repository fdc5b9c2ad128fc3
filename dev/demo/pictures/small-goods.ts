import {
  BLUE,
  box,
  DARK,
  dot,
  GREEN,
  INK,
  inset,
  LIGHT,
  line,
  MAIN,
  MOTIF,
  ORANGE,
  pair,
  RED,
  ring,
  shape,
  SHADE,
  STEEL,
  WHITE,
  WOOD,
  YELLOW,
} from './pen';

const NAPPY_OUTLINE = 'M3 7h26v7q0 13-13 13T3 14z';
const nappy = [
  shape(WHITE, NAPPY_OUTLINE),
  line(SHADE, 0.6, NAPPY_OUTLINE),
  pair(shape(LIGHT, 'M3 15q7.5 1 8 11.4Q3.5 24 3 15'), line(MAIN, 1, 'M3 15q7.5 1 8 11.2')),
  box(MAIN, 2.4, 5.5, 27.2, 3.4, 1.4),
  pair(box(DARK, 2, 10, 6.5, 3, 1.4)),
  inset(16, 16, 9, MOTIF),
].join('');

const brick = (fill: string, x: number, y: number): string =>
  box(fill, x, y, 14, 7, 0.8) + [1.2, 5.6, 10].map((stud) => box(fill, x + stud, y - 1.6, 2.8, 2, 0.5)).join('');
const pot = (fill: string, x: number, y: number): string =>
  box(fill, x, y + 2, 11, 9, 2) + box(INK, x - 0.5, y, 12, 2.8) + dot(WHITE, x + 5.5, y + 6.8, 2.2);
const pencil = (fill: string, x: number, y: number): string =>
  box(fill, x, y, 4.6, 29 - y, 0.3) +
  shape(WOOD, `M${x} ${y}l2.3-5.5 2.3 5.5`) +
  shape(fill, `M${x + 1.3} ${y - 3.2}l1-2.4 1 2.4`);

// prettier-ignore
export const SMALL_GOODS = {
  nappy: [nappy],
  'nappy-pack': [line(DARK, 1.6, 'M11 6q0-4 5-4t5 4'), box(MAIN, 3, 5.5, 26, 24.5, 3.5), box(DARK, 3, 26, 26, 4, 2), inset(16, 16, 21, nappy.replaceAll(MAIN, LIGHT))],
  jar: [box(SHADE, 9, 6, 14, 4), box(MAIN, 6, 8.5, 20, 20.5, 4.5), box(DARK, 7.5, 3, 17, 4.5, 1.4), box(WHITE, 6, 13, 20, 12, 0), inset(16, 19, 10, MOTIF)],
  pouch: [box(SHADE, 14.5, 4, 3, 5), box(DARK, 11.5, 1.5, 9, 4.4, 2), shape(MAIN, 'M9 8h14q2 0 2 2-1 9 .5 18 0 2-2 2h-15q-2 0-2-2Q8 19 7 10q0-2 2-2'), dot(WHITE, 16, 19, 6.8), inset(16, 19, 9.5, MOTIF)],
  carton: [shape(LIGHT, 'M4.5 6l5-4h18l-5 4'), shape(DARK, 'M22.5 6l5-4v24l-5 4'), box(MAIN, 4.5, 6, 18, 24, 0), dot(WHITE, 13.5, 16, 7), inset(13.5, 16, 10, MOTIF), shape(WHITE, 'M4.5 26q4.5-2.5 9 0t9 0v2.5h-18')],
  bottle: [box(WOOD, 14.6, 1, 2.8, 6, 1.4), dot(WOOD, 16, 8, 4.2, 3.4), box(LIGHT, 9.5, 10, 13, 21, 4), box(WHITE, 11, 16, 10, 13.5, 2.6), box(DARK, 10, 8, 12, 4, 1.4), line(MAIN, 0.8, 'M12.5 19h4M12.5 22h2.5M12.5 25h4')],
  dummy: [dot(WOOD, 16, 6.5, 4.4, 5), box(WOOD, 13.6, 9, 4.8, 6), ring(DARK, 2.2, 16, 24, 5.4), box(MAIN, 4, 13, 24, 5.4, 2.7), box(LIGHT, 12, 17, 8, 4, 2), pair(dot(WHITE, 8, 15.7, 1))],
  sippy: [pair(line(DARK, 2, 'M9 13q-6-1-6 5 0 4 3 6')), shape(LIGHT, 'M13 8l1-5q2-1.5 4 0l1 5'), box(MAIN, 8, 10, 16, 19.5, 4), box(DARK, 7.5, 7.5, 17, 5, 2.4), inset(16, 20.5, 10, MOTIF)],
  spoons: [line(MAIN, 2.8, 'M10 12v17'), dot(MAIN, 10, 8, 4.6, 6), dot(LIGHT, 10, 7.6, 2.9, 4), line(DARK, 2.8, 'M22 12v17'), dot(DARK, 22, 8, 4.6, 6), dot(MAIN, 22, 7.6, 2.9, 4)],
  wipes: [shape(WHITE, 'M12 13L9 5q4 1 7-1.5Q19 6 23 5l-3 8'), line(SHADE, 0.5, 'M12 13L9 5q4 1 7-1.5Q19 6 23 5l-3 8'), box(DARK, 1, 14, 30, 11), box(MAIN, 3, 12, 26, 15, 4), box(DARK, 10, 11, 12, 2.6, 1.3), dot(WHITE, 16, 20, 5), inset(16, 20, 7, MOTIF)],
  tube: [shape(MAIN, 'M7.5 3h17L21 25H11'), box(DARK, 7, 1.5, 18, 2.6, 0.8), box(DARK, 11, 25, 10, 5.5, 1.4), dot(WHITE, 16, 12.5, 5.3), inset(16, 12.5, 7.4, MOTIF), line(WHITE, 0.9, 'M13.5 21h5')],
  pump: [line(DARK, 1.8, 'M16 8V2.5M19 2.5h-7l-1.5 1.2'), box(DARK, 12.5, 6, 7, 4), box(MAIN, 8, 9, 16, 21.5, 4.5), box(WHITE, 10.4, 14, 11.2, 12.5, 2.5), inset(16, 20.2, 8.6, MOTIF)],
  'rubber-duck': [dot(ORANGE, 4.5, 12.5, 3.6, 1.7), shape(YELLOW, 'M9 16h11q5 0 8-4 2-1 2.3 2Q31 28 17 28 5 28 5 22q0-4 4-6'), dot(YELLOW, 12, 10.5, 6.6), dot(INK, 9.8, 9.4, 1), shape('#F5B324', 'M13 20h11q-1 5-6 5-4 0-5-5')],
  stacker: [dot(RED, 16, 5, 3.2), box(ORANGE, 11, 7.8, 10, 4.4, 2.2), box(YELLOW, 9, 12, 14, 4.4, 2.2), box(GREEN, 7, 16.2, 18, 4.4, 2.2), box(BLUE, 5, 20.4, 22, 4.4, 2.2), box('#8D65C5', 3, 24.6, 26, 4.4, 2.2)],
  blocks: [box(RED, 2.5, 16.5, 13, 13, 2), box(BLUE, 16.5, 16.5, 13, 13, 2), box(YELLOW, 9.5, 3, 13, 13, 2), line(WHITE, 1.5, 'M13 13l3-7 3 7M14.2 11h3.6M11.5 19.5H7v7h3a2 2 0 0 0 0-4.2H7M21 22.8h2.4a1.6 1.6 0 0 0 0-3.3H21v7h2.8a1.8 1.8 0 0 0 0-3.7')],
  rattle: [line(WOOD, 2.6, 'M18 14l-8 8'), ring(DARK, 2, 7.3, 24.7, 4), dot(MAIN, 21, 11, 8.6), line(WHITE, 2, 'M15.6 5.6l10.8 10.8'), dot(DARK, 24, 7.5, 1.3), dot(DARK, 17.5, 14, 1.3)],
  sorter: [box(WOOD, 5, 13, 22, 16.5, 1.5), shape(RED, 'M16 2l14 11q.5 1.5-1 1.5H3q-1.5 0-1-1.5'), dot(WHITE, 16, 9.5, 2.2), dot(BLUE, 10.5, 19, 2.8), box(GREEN, 19, 16.3, 5.4, 5.4, 0.6), shape(INK, 'M15.5 21.5l3.6 6h-7.2')],
  bricks: [brick(BLUE, 1.7, 21), brick(GREEN, 16.3, 21), brick(YELLOW, 6.1, 13.8), brick(RED, 14.9, 6.6)],
  jigsaw: [box(DARK, 2, 2, 25, 25, 2), box(LIGHT, 3.2, 3.2, 22.6, 22.6), inset(14.5, 14.5, 18, MOTIF), line(WHITE, 0.5, 'M14.5 3.4v4a2 2 0 1 1 0 3v8a2 2 0 1 0 0 3v4M3.4 14.5h4a2 2 0 1 1 3 0h8a2 2 0 1 0 3 0h4'), box(MAIN, 22, 22, 8.5, 8.5), dot(MAIN, 26.2, 20.8, 2), dot(MAIN, 20.8, 26.2, 2)],
  'board-game': [box(DARK, 2, 2, 25, 25, 2), box(LIGHT, 3.2, 3.2, 22.6, 22.6), line(WHITE, 1, 'M18 23H6.5V6.5H12'), dot(RED, 18, 23, 1.6), dot(BLUE, 12, 23, 1.6), dot(ORANGE, 6.5, 23, 1.6), dot(RED, 6.5, 17.5, 1.6), dot(BLUE, 6.5, 12, 1.6), dot(ORANGE, 6.5, 6.5, 1.6), inset(17, 12, 14, MOTIF), box(RED, 22, 22, 8.5, 8.5, 2), dot(WHITE, 24.2, 24.2, 0.8), dot(WHITE, 26.2, 26.2, 0.8), dot(WHITE, 28.2, 28.2, 0.8)],
  chess: [box(DARK, 2, 2, 26, 26, 2), box(WHITE, 4, 4, 22, 22, 0), ...[0, 2, 5, 7, 8, 10, 13, 15].map((cell) => box(MAIN, 4 + (cell % 4) * 5.5, 4 + Math.floor(cell / 4) * 5.5, 5.5, 5.5, 0)), inset(24, 22, 19, MOTIF)],
  synthesizer: [box(MAIN, 1, 7.5, 30, 17, 3), pair(dot(INK, 5.5, 11.5, 2.2)), dot(YELLOW, 12.5, 11.5, 1), dot(WHITE, 16, 11.5, 1), dot(GREEN, 19.5, 11.5, 1), pair(...[3, 6.3, 9.6, 12.9].map((x) => box(WHITE, x, 15, 2.9, 8, 0.6))), pair(box(INK, 5.2, 15, 1.8, 4.6, 0.3), box(INK, 8.5, 15, 1.8, 4.6, 0.3)), box(INK, 15.1, 15, 1.8, 4.6, 0.3), box(INK, 18.4, 15, 1.8, 4.6, 0.3)],
  copybooks: [box(YELLOW, 9, 2, 19, 24), box(BLUE, 6.5, 4, 19, 24), box(MAIN, 4, 6, 19, 24), box(DARK, 4, 6, 1.6, 24, 0.6), box(WHITE, 8, 11, 12.5, 8), line(STEEL, 0.5, 'M10 13.5h8.5M10 15.2h8.5M10 17h5')],
  book: [box(DARK, 4.5, 2, 23, 28, 2.4), box(MAIN, 7.5, 2, 20, 24, 1.6), box(WHITE, 6.5, 26, 21, 2.6, 1.2), line(WHITE, 1.3, 'M12.5 5.7h10'), dot(WHITE, 17.5, 16.3, 7.6), inset(17.5, 16.3, 10.6, MOTIF)],
  'paint-pots': [pot(RED, 3.5, 17), pot(BLUE, 17.5, 17), pot(YELLOW, 10.5, 5)],
  pencils: [pencil(RED, 3, 11), pencil(ORANGE, 8.3, 9), pencil(YELLOW, 13.6, 7.5), pencil(GREEN, 18.9, 9), pencil(BLUE, 24.2, 11)],
  'pencil-case': [inset(14, 11, 17, pencil(RED, 5, 9), pencil(YELLOW, 12, 6), pencil(BLUE, 19, 10)), box(MAIN, 1.5, 12.5, 29, 14, 4.5), box(DARK, 2.5, 12, 27, 2.4, 1.2), line(YELLOW, 1.3, 'M27 13.5v4'), inset(16, 20.4, 9, MOTIF)],
  globe: [inset(15, 13, 22, MOTIF), line(STEEL, 1.4, 'M21 2.5A12 12 0 0 1 9 23.5M15.5 25.5v3'), box(INK, 9, 28, 13, 2.6, 1.3)],
};
