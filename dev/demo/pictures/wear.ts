import { box, DARK, dot, INK, inset, LIGHT, line, MAIN, MOTIF, pair, ring, shape, SHADE, WHITE, YELLOW } from './pen';

const longSleeves = [
  pair(line(MAIN, 5, 'M10 8.5Q6 10 4 21'), line(DARK, 1.8, 'M2.2 23l3 .5')),
  box(MAIN, 8, 6, 16, 21, 2),
  box(DARK, 8.3, 25.5, 15.4, 2.6),
].join('');

// prettier-ignore
export const WEAR = {
  bodysuit: [shape(MAIN, 'M11 3h10q2 0 3.5 1.5L29 9l-3.5 4L23 11v11q-4 1-4 7h-6q0-6-4-7V11l-2.5 2L3 9l4.5-4.5Q9 3 11 3'), shape(DARK, 'M11.5 3h9a4.5 3.6 0 0 1-9 0'), pair(line(DARK, 1.2, 'M3.2 9.2l3.2 3.6M9.3 22q3.7 1 3.8 6.5')), box(DARK, 12.6, 27, 6.8, 2.4), pair(dot(WHITE, 14.2, 28.2, 0.5)), dot(WHITE, 16, 28.2, 0.5), inset(16, 14.5, 9, MOTIF)],
  sleepsuit: [pair(line(MAIN, 4.4, 'M11.5 5L4 13'), line(MAIN, 5.4, 'M12.7 18l-1 9'), dot(DARK, 10.7, 28.4, 3.6, 2), line(DARK, 1.4, 'M1.9 12.6l2.6 2.5')), box(MAIN, 10, 2.6, 12, 19, 2), shape(DARK, 'M12.5 2.6h7a3.5 3 0 0 1-7 0'), inset(16, 11, 7, MOTIF), dot(WHITE, 16, 16.5, 0.6), dot(WHITE, 16, 19.5, 0.6), pair(dot(WHITE, 13.8, 23, 0.6))],
  snowsuit: [pair(dot(DARK, 12, 2.8, 1.8), dot(DARK, 4.3, 19.3, 2), line(MAIN, 4.6, 'M11.5 12l-6 5.5'), line(MAIN, 5.6, 'M12.8 21l-.8 6'), box(DARK, 8.4, 28, 6.4, 3, 1.5)), box(MAIN, 10, 9.5, 12, 14, 3), dot(MAIN, 16, 6.6, 5.4, 5), dot(WHITE, 16, 7, 4, 3.5), dot(DARK, 16, 7.2, 2.7, 2.3), line(WHITE, 0.8, 'M16 11.5v10'), pair(line(LIGHT, 0.9, 'M11.5 19l1.8-1.5M10 25.5h4'))],
  overalls: [pair(line(DARK, 2, 'M11 2.5l1 7')), shape(MAIN, 'M10.5 8h11v4q0 3 2.5 4l1 12h-7.5L16 22l-1.5 6H7l1-12q2.5-1 2.5-4'), pair(box(LIGHT, 6.5, 27, 8.4, 3), dot(WHITE, 12, 9.4, 0.8), line(DARK, 0.7, 'M8.3 20q3 0 3-3')), box(LIGHT, 12.7, 11, 6.6, 6.4, 1.6), inset(16, 14.2, 5, MOTIF)],
  joggers: [shape(MAIN, 'M9 5h14q3 9 1.5 22h-6L16 14l-2.5 13h-6Q6 14 9 5'), box(DARK, 8.6, 2.5, 14.8, 3.6), pair(box(DARK, 7.9, 26.4, 5.3, 3.2), line(WHITE, 0.7, 'M15.6 4.6l-1.3 4.4'), line(DARK, 0.7, 'M8.2 11.5q2.8-1 3-4'))],
  tee: [shape(MAIN, 'M11 4h10q2 0 3.5 1.5L30.5 11l-4 4.5L24 13.5V27q0 1-1 1H9q-1 0-1-1V13.5l-2.5 2L1.5 11l6-5.5Q9 4 11 4'), shape(DARK, 'M11.5 4h9a4.5 3.6 0 0 1-9 0'), inset(16, 17, 11, MOTIF)],
  sweater: [longSleeves, shape(DARK, 'M11.5 5.6h9a4.5 3.4 0 0 1-9 0'), inset(16, 17, 10, MOTIF)],
  hoodie: [longSleeves, dot(LIGHT, 16, 6, 6.6, 4.2), dot(DARK, 16, 6, 4, 2.4), pair(line(WHITE, 0.7, 'M14 10v5')), shape(DARK, 'M12.5 18h7l2 5.5h-11')],
  jacket: [longSleeves, line(DARK, 0.5, 'M8.3 13.5h15.4M8.3 17.5h15.4M8.3 21.5h15.4'), pair(line(DARK, 0.5, 'M3.6 13l4.3 1.4M2.4 17.5l4.5 1')), dot(LIGHT, 16, 6, 6.8, 4.4), dot(DARK, 16, 6, 4.2, 2.5), line(WHITE, 0.9, 'M16 10.6v17'), box(YELLOW, 15.2, 11, 1.6, 2.4, 0.6)],
  frock: [pair(line(DARK, 4.4, 'M11 6L7.5 9')), shape(MAIN, 'M11 3.6h10l.5 9L28 26q-12 5-24 0l6.5-13.4'), pair(dot(WHITE, 13.6, 4.8, 2.5, 1.9)), line(DARK, 1.4, 'M10.9 12.6h10.2'), line(WHITE, 1, 'M5.6 24.5q10.4 4 20.8 0'), inset(16, 19.5, 8, MOTIF)],
  skirt: [shape(MAIN, 'M9 9h14l7 15q-14 5-28 0'), box(DARK, 8.6, 6, 14.8, 3.6), pair(line(DARK, 0.7, 'M11.3 10L7.5 25M14.5 10l-1.3 16')), dot(YELLOW, 16, 7.8, 0.8)],
  beanie: [dot(LIGHT, 16, 5.5, 4), shape(MAIN, 'M5 23v-3a11 12 0 0 1 22 0v3'), line(WHITE, 1, 'M7 18.5l3-2.5 3 2.5 3-2.5 3 2.5 3-2.5 3 2.5'), box(DARK, 3.5, 21.5, 25, 7, 2.4), pair(line(MAIN, 0.7, 'M7 23.3v3.4M10.6 23.3v3.4M14.2 23.3v3.4'))],
  mittens: [pair(box(MAIN, 1.5, 5, 10.5, 19, 5.2), line(MAIN, 3.6, 'M10.5 19l3-4.5'), box(DARK, 2, 22, 9.6, 5.5, 1.4), line(WHITE, 0.8, 'M6.7 11v6M4.1 12.5l5.2 3M4.1 15.5l5.2-3'))],
  booties: [pair(box(DARK, 4, 6, 9, 9, 2), box(MAIN, 2, 11, 13, 16, 6), dot(WHITE, 6.3, 14, 1.4, 3.8), dot(WHITE, 10.7, 14, 1.4, 3.8), dot(WHITE, 8.5, 20.5, 4.6, 4), dot(INK, 6.8, 20, 0.55), dot(INK, 10.2, 20, 0.55), dot(DARK, 8.5, 21.7, 0.8, 0.6))],
  sneaker: [shape(MAIN, 'M2 10q0-2 2-1.5 4 3 8-1 1.5-1 2.5.5Q18 15 25 16q5 1 5 6H2'), shape(LIGHT, 'M25 16q5 1 5 6h-8q0-4 3-6'), line(WHITE, 2, 'M15.3 11l-4 3.5M19 14.3l-3.6 3.4'), shape(DARK, 'M2 14q5 1 5 8H2'), box(WHITE, 1, 21, 30, 4, 2), box(SHADE, 1.5, 24, 29, 1.6, 0.8)],
  welly: [shape(MAIN, 'M6 4h13v12q0 3 4 4 6 1 6 7H6'), box(DARK, 5, 2.5, 15, 3.4, 1.4), shape(INK, 'M5.5 26.5h24v2q0 1-1 1H14l-1-1-1 1H6.5q-1 0-1-1'), dot(WHITE, 12.5, 13.5, 4.8), inset(12.5, 13.5, 7, MOTIF)],
  satchel: [line(DARK, 1.6, 'M12 6V4q0-1.5 2-1.5h4q2 0 2 1.5v2'), pair(box(DARK, 2, 17, 5, 11, 2)), box(MAIN, 5, 5.5, 22, 24, 4), box(LIGHT, 5, 5.5, 22, 15, 4), inset(16, 12.8, 11, MOTIF), pair(box(DARK, 8.5, 18, 2.6, 6), box(WHITE, 8, 25.5, 5, 1.3, 0.6))],
  'sleep-bag': [shape(MAIN, 'M10 2h3q3 4 6 0h3q0 6 2.5 7Q27 20 27 25q0 5-5 5H10q-5 0-5-5 0-5 2.5-16Q10 8 10 2'), line(DARK, 1, 'M13 2.4q3 4 6 0'), pair(line(DARK, 1, 'M10 2.4q0 5.6-2.4 6.6'), dot(WHITE, 11.7, 4.6, 0.6)), inset(16, 18, 12, MOTIF)],
  towel: [pair(dot(DARK, 10.5, 4.5, 2.5)), shape(MAIN, 'M9 11h14l7 12q-7 2-14 7.5Q9 25 2 23'), shape(LIGHT, 'M10 13h12l-6 14'), shape(MAIN, 'M8 13v-2a8 8 0 0 1 16 0v2'), line(DARK, 1, 'M8.5 13.2h15M10 13.5l6 14 6-14'), pair(dot(INK, 13, 8, 0.7)), dot(WHITE, 16, 10.2, 2.2, 1.7), dot(INK, 16, 9.7, 0.8, 0.6)],
  bib: [ring(MAIN, 3.4, 16, 9, 5.6), box(MAIN, 5, 12, 22, 18, 7), shape(DARK, 'M4.5 23h23q0 7.5-7.5 7.5h-8q-7.5 0-7.5-7.5'), dot(WHITE, 16, 3.4, 0.8), inset(16, 18, 8, MOTIF)],
};
