/** The colours that goods come in: the name on the product's page, and the three shades that draw it. */
export const COLOURS = {
  sand: { title: 'Песочный', main: '#F3C07B', dark: '#DB9A4E', light: '#FFDEA7' },
  yellow: { title: 'Жёлтый', main: '#FCCB3A', dark: '#EDA418', light: '#FFE68C' },
  orange: { title: 'Оранжевый', main: '#FF8F3E', dark: '#E06A1B', light: '#FFC08C' },
  red: { title: 'Красный', main: '#F4473F', dark: '#C41F3E', light: '#FF948A' },
  pink: { title: 'Розовый', main: '#FF94BD', dark: '#E8629A', light: '#FFC9DE' },
  lilac: { title: 'Сиреневый', main: '#AE88E8', dark: '#8560C4', light: '#D5BFF7' },
  navy: { title: 'Синий', main: '#3C6FD1', dark: '#2A4C9C', light: '#8FB1F0' },
  sky: { title: 'Голубой', main: '#5DC0F5', dark: '#2B96D6', light: '#ABE1FC' },
  mint: { title: 'Мятный', main: '#5FD6B4', dark: '#2DAE8E', light: '#AAEDD9' },
  green: { title: 'Зелёный', main: '#86CF3A', dark: '#55A021', light: '#C2EA85' },
  pine: { title: 'Хвойный', main: '#3C8D6A', dark: '#26664B', light: '#86C2A4' },
  grey: { title: 'Серый', main: '#9AA1B0', dark: '#6E7587', light: '#CBD0DA' },
};

export type Colour = keyof typeof COLOURS;
