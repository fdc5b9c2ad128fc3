import {
  BLUE,
  box,
  DARK,
  dot,
  INK,
  inset,
  LIGHT,
  line,
  MAIN,
  MOTIF,
  pair,
  RED,
  shape,
  SHADE,
  STEEL,
  wheel,
  WHITE,
  WOOD,
  YELLOW,
} from './pen';

const pram = [
  line(STEEL, 1.2, 'M10 26l11-8M22 26l-11-8M25 13l2.5-6'),
  line(INK, 1.7, 'M27.5 7h3'),
  shape(DARK, 'M3 13A11 11 0 0 1 15 2v11'),
  line(LIGHT, 0.6, 'M14.5 12.5L5.5 7.3M14.5 12.5l-4.5-9'),
  shape(MAIN, 'M3 13h23v1q0 7-7 7h-9q-7 0-7-7'),
  box(LIGHT, 2.4, 12, 24.2, 1.8, 0.9),
  wheel(9, 26.5, 4),
  wheel(22, 26.5, 4),
].join('');

const star = (x: number, y: number): string =>
  inset(x, y, 7, shape(YELLOW, 'M16 1l4.5 10 10.5 1-8 7.5 2.5 11L16 25l-9.5 5.5L9 19.5 1 12l10.5-1'));

// prettier-ignore
export const GEAR = {
  pram: [pram, inset(14.5, 17.3, 5, MOTIF)],
  'rain-cover': [inset(16, 19, 25, pram), shape('#5DC0F566', 'M4 24v-8Q4 6 15 6q9 0 10.5 11v7'), line(BLUE, 0.7, 'M4 24v-8Q4 6 15 6q9 0 10.5 11v7z'), line(BLUE, 1.1, 'M5 3l-1 2.5M11 .8l-1 2.5M19 .8l-1 2.5M25 3l-1 2.5M29.5 5l-1 2.5')],
  stroller: [line(STEEL, 1.3, 'M4.5 6L25 27M16 19l-7 8'), line(INK, 1.8, 'M1.5 5.5h3'), shape(SHADE, 'M11 23h10l-1.5 3.5h-7'), line(MAIN, 4.4, 'M10 9l4 9.5h7l3.5 4'), shape(DARK, 'M9 12L6.5 4Q15-1.5 22 6.5'), line(LIGHT, 0.6, 'M9.3 11.3l3.2-9M9.3 11.3L18 4'), line(INK, 1.2, 'M14.5 14.5h6.5v1.5'), wheel(8.5, 27, 3.8), wheel(25, 27.8, 3)],
  'car-seat': [box(INK, 7, 26, 18, 4.5, 1.5), box(MAIN, 6.5, 7, 19, 20, 5), box(DARK, 10, 8, 12, 16, 3), box(MAIN, 8.5, 1.5, 15, 8.5, 4), box(LIGHT, 12, 3, 8, 6, 2.5), box(LIGHT, 8, 22, 16, 5, 2), pair(box(MAIN, 4.5, 18, 4.6, 9.5, 2.3), line(INK, 1.3, 'M13 11l.6 5 2.4 4-5.5 2'), line(LIGHT, 2.2, 'M13 12l.4 3')), line(INK, 1.5, 'M16 20v5'), dot(WHITE, 16, 20, 1.8), dot(RED, 16, 20, 0.9)],
  carrier: [shape(INK, 'M6 24h20q-2 5-10 5T6 24'), shape(DARK, 'M2 16Q1 6 12 5l3 13'), shape(MAIN, 'M2 14q7 0 11 4 9 0 17-3 0 11-13 11Q3 26 2 14'), line(LIGHT, 1.6, 'M2.5 14q6.5 0 10.5 4 9 0 16.5-3'), line(INK, 1.8, 'M15.5 20L19 3.5'), dot(WHITE, 15.5, 21, 2.2), dot(RED, 15.5, 21, 1)],
  booster: [box(INK, 4, 21, 24, 4.5, 2), box(DARK, 6, 12, 20, 8, 3), pair(box(INK, 3, 10, 3, 12), box(MAIN, 1, 7.5, 7, 4, 2)), box(MAIN, 3, 16, 26, 7.5, 3.5), box(LIGHT, 10, 16, 12, 7.5, 2)],
  footmuff: [box(MAIN, 7, 1.5, 18, 29, 8), dot(WHITE, 16, 9.5, 7, 6.5), dot(SHADE, 16, 10, 4.2, 3.8), box(MAIN, 7, 13, 18, 8, 0), box(WHITE, 6.4, 12, 19.2, 3.4, 1.7), line(DARK, 0.6, 'M7.5 20h17M7.8 24.5h16.4'), line(LIGHT, 0.9, 'M16 16v14')],
  'high-chair': [pair(line(WOOD, 1.7, 'M12 16L7 30')), line(WOOD, 1.4, 'M9 25h14'), box(MAIN, 9.5, 1.5, 13, 16.5, 4), box(LIGHT, 12, 4, 8, 8, 2.5), pair(dot(DARK, 13, 15.2, 1.9, 1.6)), box(DARK, 5.5, 10.5, 21, 2.6, 1.3), box(MAIN, 10, 21, 12, 1.8, 0.9)],
  cot: [box(WHITE, 3, 18, 26, 5), dot(SHADE, 8, 17, 4, 2), box(BLUE, 13, 16.5, 16, 5, 2), pair(line(MAIN, 1.2, 'M7 10v13M10.6 10v13M14.2 10v13')), line(MAIN, 2, 'M3 10h26M3 23.5h26'), pair(line(DARK, 2.2, 'M3 7v21'), dot(DARK, 3, 5.5, 1.8))],
  dresser: [pair(line(WOOD, 1.8, 'M7.5 26l-1 4')), box(WOOD, 4, 8, 24, 19.5, 1.5), box(WHITE, 4, 3.5, 24, 4, 2), box(DARK, 2.5, 6.5, 27, 2.2), ...[10, 15.6, 21.2].map((y) => box(MAIN, 5.6, y, 20.8, 4.8) + pair(dot(WHITE, 11.5, y + 2.4, 0.8)))],
  playpen: [box(WHITE, 3, 9, 26, 15), pair(line(SHADE, 0.4, 'M7 9v15M10.6 9v15M14.2 9v15')), line(SHADE, 0.4, 'M3 13h26M3 16.5h26M3 20h26'), dot(RED, 21, 19.5, 2.6), star(11, 18.5), pair(line(DARK, 2.4, 'M3 9v18')), line(MAIN, 3.4, 'M3 8h26M3 23.5h26')],
  mobile: [line(STEEL, 0.5, 'M16 2v18M5 10v8M27 10v8'), line(WOOD, 1.6, 'M4.5 10.5Q16 1 27.5 10.5'), dot(MAIN, 16, 5, 2.4), star(5, 19.5), star(27, 19.5), dot(RED, 16, 14, 1.3), dot(MAIN, 16, 23.5, 3.6), box(MAIN, 9.5, 23.5, 13, 5, 2.5)],
  'play-gym': [dot(DARK, 16, 24.6, 15, 5), dot(MAIN, 16, 23.6, 15, 5), dot(LIGHT, 16, 23.6, 9, 2.8), line(STEEL, 0.5, 'M10 7v6M16 4v8M22 7v6'), line(WOOD, 2, 'M3.5 23C3.5-2 28.5-2 28.5 23'), dot(RED, 10, 14, 2), star(16, 13.5), box(BLUE, 20.2, 12, 3.6, 3.6)],
  pillow: [shape(DARK, 'M1.5 7Q16 5 30.5 7q-2 9.5 0 19.5Q16 28 1.5 26.5q2-10 0-19.5'), box(MAIN, 3.6, 7.5, 24.8, 18.3, 4), inset(16, 16.5, 13, MOTIF)],
  tub: [dot(WHITE, 12, 12, 4), dot(WHITE, 18, 11, 4.6), dot(WHITE, 23.5, 12.5, 3), dot(LIGHT, 8, 5.5, 1.5), dot(LIGHT, 24.5, 5, 1.9), pair(box(DARK, 7, 24, 4, 3)), shape(MAIN, 'M2.5 15h27l-1.5 6q-1 4-5 4H9q-4 0-5-4'), box(DARK, 1, 13, 30, 3, 1.5), line(LIGHT, 1, 'M8 20.5q2-2 4 0t4 0 4 0 4 0')],
  potty: [shape(MAIN, 'M5 9q0-5 6-5h10q6 0 6 5v7l2.5 10q0 2-2 2h-23q-2 0-2-2L5 16'), dot(LIGHT, 16, 13.5, 11.6, 5), dot(DARK, 16, 13.5, 7.6, 2.9), inset(16, 23, 7.5, MOTIF)],
  'balance-bike': [wheel(6.5, 22, 5.6), wheel(25.5, 22, 5.6), line(STEEL, 1.3, 'M12.5 18l-1-5M22 11l-1-4.5'), line(MAIN, 2.2, 'M6.5 22q8-3.5 15.7-10l3.3 10'), line(INK, 2, 'M8.5 12.3l5.5.5M18.5 6.3h5')],
  helmet: [line(INK, 1, 'M8 19l7 9 5-9'), box(RED, 13.4, 26.5, 3.2, 2.4), shape(MAIN, 'M2 19Q2 4 16 4q12 0 13 13'), line(DARK, 2.4, 'M3 19.5L30 17'), line(DARK, 1.7, 'M8 13l2-3.5M14.5 12l.5-4M21.5 12l-1-3.5')],
  'snow-tube': [dot(DARK, 16, 18.5, 15, 8.5), dot(MAIN, 16, 15.5, 15, 8.5), dot(YELLOW, 16, 14.5, 8.5, 4.5), dot(INK, 16, 15, 6.5, 3), pair(line(INK, 1.2, 'M3.8 15q-.5-4 3-4.5'))],
};
