import excel from 'exceljs';
import iconv from 'iconv-lite';
import { afterAll, describe, expect, test } from 'vitest';
import { addCategory, forSale } from '../support/goods';
import { catalogue, product, tag, yml, zipOf } from '../support/import-files';
import { addImporter } from '../support/imports';
import { buy, deliver, line } from '../support/orders';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api, tokens, load, named, rowVersions } = await addImporter(shop);
const causes = ({ problems }) => problems.map(({ line, cause }) => `${line} ${cause}`);

describe('YML', () => {
  const offer = (id, title, price, rest = '', more = '') =>
    `<offer id="${id}" ${more}>${tag('name', title)}${tag('price', price)}${rest}</offer>`;

  test("keeps two suppliers' ids apart", async () => {
    await load({ 'a.yml': yml('Альфа', [offer(1, 'Горшок', 300)]) });
    expect((await load({ 'a.yml': yml('Бета', [offer(1, 'Ванночка', 900)]) })).missing).toBe(0);
    expect(await named('Горшок')).toMatchObject([{ variants: [{ price: 300_00 }] }]);
    expect(await named('Ванночка')).toMatchObject([{ variants: [{ price: 900_00 }] }]);
  });

  test('groups variants, turns HTML into text, and sells nothing at a zero or foreign price', async () => {
    const about = `<age unit="month">6</age><categoryId>1</categoryId><oldprice>900</oldprice>
      <description><![CDATA[<h3>Тёплая</h3><script>x()</script>]]><ul><li>Шерсть</li></ul></description>`;
    const hat = (id, price, rest = '', more = '') =>
      offer(
        id,
        'Шапка',
        price,
        `<param name="Обхват" unit="см">${id}</param><param name="Страна">Россия</param>${rest}`,
        `group_id="7" ${more}`,
      );
    const list = [
      hat(44, 700, `${about}<count>3</count>`),
      hat(46, 700, '', 'available="false"'),
      hat(48, 0),
      hat(50, 9, tag('currencyId', 'USD')),
    ];
    const loop = '<category id="1" parentId="2">Шапки</category><category id="2" parentId="1">Зима</category>';
    const run = await load({ 'a.xml': yml('Гамма', list, loop) });
    expect(run.problems.map(({ cause }) => cause)).toEqual(['unknown_parent', 'zero_price', 'foreign_price']);
    const [made] = await named('Шапка');
    expect(made).toMatchObject({
      description: 'Тёплая\n\n• Шерсть',
      ageMinMonths: 6,
      ageMaxMonths: null,
      variants: [{ oldPrice: 900_00, stock: [{ qty: 3 }] }, { stock: [{ qty: 0 }] }],
    });
    expect(made.variants[0].attributes).toEqual({ Обхват: '44 см' });
  });
});

describe('a spreadsheet', () => {
  const clean =
    'Артикул,Название,Бренд,Цена,Остаток,Возраст,Размер\nК-1,Куртка «Ёж»,Север,1299.90,5,от 3 лет,98\nК-2,Куртка «Ёж»,Север,1400,2,от 3 лет,104\n';
  const untidy =
    'Прайс ООО "Север";;\r\n\r\nSIZE;Наименование товара;Цена, руб.;Кол-во;Brand;Age;SKU\r\n' +
    '98; Куртка  «Ёж» ;1 299,90 р.;5 шт;Север;от 3-х лет;К-1\r\n;;;\r\n104;"куртка «ёж»";1\u00a0400;2;Север;3+;К-2\r\n;Итого;2699,90\r\n';

  async function workbook() {
    const book = new excel.Workbook();
    book.addWorksheet('О нас').addRow(['Прайс-лист']);
    book
      .addWorksheet('Товары')
      .addRows([
        ['Зимняя коллекция'],
        [null, 'Артикул', 'Название', 'Бренд', 'Цена', 'Остаток', 'Возраст, лет', 'Размер'],
        [null, 'К-1', { richText: [{ text: 'Куртка ' }, { text: '«Ёж»' }] }, 'Север', 1299.9, 5, 3, 98],
        [null, 'К-2', 'Куртка «Ёж»', 'Север', { formula: '700*2', result: 1400 }, 2, 3, 104],
      ]);
    return book.xlsx.writeBuffer();
  }

  test.each([
    ['in windows-1251, with a title and totals', () => iconv.encode(untidy, 'win1251')],
    ['in UTF-16 with tabs', () => iconv.encode(clean.replaceAll(',', '\t'), 'utf16')],
    ['with a BOM and old Mac line ends', () => `\ufeff${clean.replaceAll('\n', '\r')}`],
    [
      'with HTML in titles and a size as 98.0',
      () => clean.replace('«Ёж»', '<b>&laquo;Ёж&raquo;</b>').replace(',98', ',98.0'),
    ],
    ['on the second sheet of a workbook', workbook],
    ['zipped on a Mac', () => zipOf({ 'прайс/a.csv': clean, '__MACOSX/прайс/._a.csv': '\0' })],
  ])('%s is the same as the clean one', async (_, content) => {
    await load({ 'clean.csv': clean });
    expect(await named('Куртка «Ёж»')).toMatchObject([
      { ageMinMonths: 36, variants: [{ price: 1299_90 }, { price: 1400_00 }] },
    ]);
    const { report } = await load({ other: await content() });
    expect(report).toMatchObject({
      products: 1,
      offers: 2,
      priceSum: 2699_90,
      units: 7,
      added: 0,
      changed: 0,
      skipped: 0,
      warnings: 0,
    });
  });

  test('has its bad rows listed, and the rest applied', async () => {
    const rows = [
      'Лейка,100,1',
      ',100,1',
      'Совок,,1',
      'Ведро,дорого,1',
      'Грабли,1.299,1',
      'Сито,5,ящик',
      'Лейка,200,1',
      'Лопата,99,90,1',
      'Фор\0мочка,50,',
    ];
    const run = await load({ 'a.csv': ['Название,Цена,Остаток', ...rows].join('\n') });
    expect(causes(run)).toEqual([
      '3 no_title',
      '4 no_price',
      '5 bad_price',
      '6 ambiguous_number',
      '7 bad_quantity',
      '8 repeated',
      '9 extra_cells',
    ]);
    expect(run.report.sample).toMatchObject([{ title: 'Лейка', price: 100_00 }, { title: 'Формочка' }]);
  });

  test("renames by brand and SKU, and never takes another brand's SKU for its own", async () => {
    const sheet = (row) => ({ 'a.csv': `Артикул;Название;Бренд;Цена\n${row}` });
    await load(sheet('1;Заяц;Плюш;500'));
    const [{ id }] = await named('Заяц');
    await load(sheet('1;Робот;Техно;900'));
    await load(sheet('1;Заяц Степан;Плюш;500'));
    expect(await named('Заяц Степан')).toMatchObject([{ id, variants: [{ price: 500_00 }] }]);
    expect(await named('Робот')).toHaveLength(1);
  });

  test('of many batches arrives whole', async () => {
    const rows = Array.from({ length: 1600 }, (_, number) => `Наклейка ${number};10;2`);
    expect((await load({ 'a.csv': ['Название;Цена;Остаток', ...rows].join('\n') })).report.added).toBe(1600);
    expect((await shop.guest.listProducts({ query: { q: 'наклейка' } })).total).toBe(1600);
  });

  test('asks which of its price columns to sell at', async () => {
    const files = { 'a.csv': 'Товар;Цена оптовая;Цена розничная\nСанки;900;1500' };
    expect((await load(files)).priceTypes).toEqual(['Цена оптовая', 'Цена розничная']);
    expect((await load(files, { priceType: 'Цена розничная' })).report.priceSum).toBe(1500_00);
  });

  test('loaded again brings no sold goods back', async () => {
    const files = { 'a.csv': 'Название;Цена;Остаток\nБубен;100;5' };
    await load(files);
    const [{ id, variants }] = await named('Бубен');
    const goods = { id, variantId: variants[0].id };
    await deliver(shop, await buy(await addShopper(shop), [line(goods, 2)]));
    await load(files);
    expect(await forSale(shop, goods)).toBe(3);
  });

  test("made from the template joins the shop's own categories", async () => {
    const toys = await addCategory(shop, 'Игрушки');
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    const template = await fetch(`${shop.url}/staff/imports/template`, { headers });
    const book = await new excel.Workbook().xlsx.load(await template.arrayBuffer());
    book.worksheets[0].addRow(['007', 'Пазл', 'игрушки / Пазлы', '', 350]);
    expect((await load({ 'a.xlsx': await book.xlsx.writeBuffer() })).report).toMatchObject({ products: 1, skipped: 0 });
    const [puzzles] = await shop.sql('select id from categories where parent_id = $1', [toys.id]);
    expect(await named('Пазл')).toMatchObject([{ categoryId: puzzles.id, variants: [{ sku: '007' }] }]);
  });
});

describe('a broken file is refused, and neither it nor its sound neighbour changes anything', () => {
  const sound = catalogue([product('new', 'Новинка')]);
  const escaping = async () =>
    Buffer.from((await zipOf({ 'up/a.xml': sound })).toString('latin1').replaceAll('up/', '../'), 'latin1');

  test.each([
    ['XML cut short', () => sound.slice(0, -20), 'оборван'],
    ['an unclosed quote', () => 'Название;Цена\nМяч;1\n"Юла;2\nКубик;3', 'строка 3'],
    ['CSV cut short', () => 'Название;Цена;Остаток\nМяч;1;5\nЮла;12', 'оборван'],
    ['a zip cut short', async () => (await zipOf({ 'a.xml': sound })).subarray(0, 90), 'оборван'],
    ['entities', () => sound.replace('\n', '<!DOCTYPE a [<!ENTITY e "Новинка">]>'), 'сущности'],
    ['deep nesting', () => catalogue(['<a>'.repeat(100)]), 'вложенность'],
    ['a huge record', () => catalogue([product('big', 'x'.repeat(9_000_000))]), 'больше допустимого'],
    ['a zip that swells', () => zipOf({ 'a.xml': Buffer.alloc(30_000_000) }), 'больше допустимого'],
    ['a zip that leaves its folder', escaping, 'за пределы папки'],
    ['other XML', () => '<html></html>', 'формат'],
    ['no header', () => 'Мяч;100', 'заголовков'],
    ['two price columns of one name', () => 'Название;Цена;Цена\nМяч;1;2', 'одинаково'],
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'старый формат'],
    ['nothing', () => '', 'ни товаров'],
  ])('%s', async (_, content, words) => {
    const before = await rowVersions();
    const run = await load({ 'a.xml': sound, 'z.bin': await content() });
    expect(run.status).toBe('refused');
    expect(run.failure).toContain(words);
    expect(run.failure).toContain('z.bin');
    expect(await rowVersions()).toEqual(before);
  });
});

test('an upload that is cut short is refused, and adds no file', async () => {
  const { id } = await api.createImport({ body: {} });
  const answer = await fetch(`${shop.url}/staff/imports/${id}/files`, {
    method: 'POST',
    headers: { authorization: `Bearer ${tokens.accessToken}`, 'content-type': 'multipart/form-data; boundary=x' },
    body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nНазвание',
  });
  expect(await answer.json()).toMatchObject({ reason: 'import_broken' });
  expect((await api.getImport({ params: { id } })).fileNames).toEqual([]);
});
