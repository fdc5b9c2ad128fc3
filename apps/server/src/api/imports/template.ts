// prettier-ignore
const COLUMNS = [
  { header: 'Артикул', width: 14, example: 'Б-101', hint: 'Ваш код товара.' },
  { header: 'Название', width: 40, example: 'Боди с длинным рукавом', hint: 'Обязательно. Строки с одним названием и брендом станут одним товаром.' },
  { header: 'Категория', width: 28, example: 'Одежда/Для малышей', hint: 'Путь через косую черту. Новые категории создадутся сами.' },
  { header: 'Бренд', width: 18, example: 'Ладушки', hint: 'По нему покупатели ищут и фильтруют.' },
  { header: 'Цена', width: 12, example: '1 299,90', hint: 'Обязательно, в рублях.', isNumber: true },
  { header: 'Старая цена', width: 14, example: '1 590', hint: 'Покажем зачёркнутой, если она выше цены.', isNumber: true },
  { header: 'Остаток', width: 10, example: '12', hint: 'Сколько штук есть для доставки.', isNumber: true },
  { header: 'Возраст', width: 14, example: '6-12 мес', hint: 'Подойдут также «0+» и «от 3 лет».' },
  { header: 'Размер', width: 10, example: '74', hint: 'Каждый размер — отдельной строкой.' },
  { header: 'Цвет', width: 14, example: 'Молочный', hint: 'Каждый цвет — отдельной строкой.' },
  { header: 'Описание', width: 50, example: 'Мягкий хлопок', hint: 'Достаточно заполнить в первой строке товара.' },
  { header: 'Фото', width: 40, example: 'bodi.jpg', hint: 'Через запятую: ссылки или имена файлов, которые вы загрузите вместе с таблицей.' },
];

/** An empty sheet to fill in, and a second one that explains its columns. */
export async function templateWorkbook(): Promise<Buffer> {
  // Loaded on first use, to keep an idle server small.
  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  const goods = workbook.addWorksheet('Товары', { views: [{ state: 'frozen', ySplit: 1 }] });
  // As text, or Excel turns the size «6-12» into a date and drops a SKU's leading zeros.
  goods.columns = COLUMNS.map(({ header, width, isNumber }) => ({
    header,
    width,
    style: isNumber ? {} : { numFmt: '@' },
  }));
  const help = workbook.addWorksheet('Как заполнять');
  help.columns = [
    { header: 'Столбец', key: 'header', width: 14 },
    { header: 'Пример', key: 'example', width: 28 },
    { header: 'Пояснение', key: 'hint', width: 84 },
  ];
  help.addRows(COLUMNS);
  for (const sheet of [goods, help]) sheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
