import { z } from 'zod';
import { ADMINS, MANAGERS } from '../../rules/roles';
import { ONLINE } from '../catalogue';
import { anyText, byId, id, instant, optionalText, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';

export * from '../../rules/age-text';
export * from '../../rules/amounts';

export const MAX_IMPORT_FILE_BYTES = 1024 ** 3;
/** The location of a warehouse whose goods aren't for sale, such as one for faulty goods. */
export const NOWHERE = 'nowhere';

/** Why a row was left out. */
export const SKIP_CAUSES = {
  no_id: 'Нет идентификатора',
  no_title: 'Нет названия',
  no_price: 'Нет цены',
  bad_price: 'Цена не похожа на сумму в рублях',
  bad_quantity: 'Остаток не похож на количество',
  ambiguous_number: 'Неясно, тысячи это или дробь. Запишите как 1299 или 1,30',
  extra_cells: 'Ячеек больше, чем столбцов. Проверьте разделители и кавычки',
  repeated: 'Повтор: такой артикул или вариант уже был выше',
  price_without_product: 'Цена для товара, которого нет в каталоге',
  offer_without_product: 'Остаток или вариант товара, которого нет в каталоге',
};

export const PROBLEM_CAUSES = {
  ...SKIP_CAUSES,
  zero_price: 'Нулевая цена: в продажу не попадёт',
  foreign_price: 'Цена не в рублях: в продажу не попадёт',
  bad_old_price: 'Не поняли старую цену',
  bad_age: 'Не поняли возраст. Запишите как «от 3 лет» или «6-12 мес»',
  unknown_category: 'Такой категории нет',
  unknown_parent: 'Нет родительской категории: эта будет на верхнем уровне',
  bad_picture: 'Фото не добавлено: файл повреждён или слишком велик',
};
export type ProblemCause = keyof typeof PROBLEM_CAUSES;

const problemSchema = z.object({
  file: z.string(),
  line: z.int(),
  cause: z.enum(Object.keys(PROBLEM_CAUSES) as ProblemCause[]),
  /** The row's own name for its goods, and the value at fault. */
  title: z.string(),
  value: z.string(),
});
export type ImportProblem = z.output<typeof problemSchema>;

const reportSchema = z.object({
  categories: z.int(),
  products: z.int(),
  offers: z.int(),
  priceSum: z.int(),
  units: z.int(),
  warehouses: z.int(),
  priceType: z.string().nullable(),
  offersOutOfStock: z.int(),
  productsWithoutPrice: z.int(),
  productsWithoutAge: z.int(),
  added: z.int(),
  changed: z.int(),
  skipped: z.int(),
  warnings: z.int(),
  sample: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      brand: z.string(),
      ageMinMonths: z.int().nullable(),
      ageMaxMonths: z.int().nullable(),
      offers: z.int(),
      price: z.int().nullable(),
      units: z.int(),
    }),
  ),
});
export type ImportReport = z.output<typeof reportSchema>;

export const IMPORT_ORIGINS = ['office', 'command', 'exchange'] as const;
export const IMPORT_STATUSES = [
  'draft',
  'checking',
  'needs_price_type',
  'ready',
  'applying',
  'done',
  'refused',
  'cancelled',
] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];
export const isImportRunning = (status: ImportStatus): boolean => status === 'checking' || status === 'applying';

const importSchema = z.object({
  id: z.string(),
  origin: z.enum(IMPORT_ORIGINS),
  status: z.enum(IMPORT_STATUSES),
  fileNames: z.array(z.string()),
  supplier: z.string().nullable(),
  percent: z.int(),
  priceTypes: z.array(z.string()),
  report: reportSchema.nullable(),
  failure: z.string().nullable(),
  /** Variants on sale that came from the same source, and that these files left out. */
  missing: z.int(),
  createdAt: instant,
});
export type ImportRun = z.output<typeof importSchema>;

const warehouseSchema = z.object({ id: z.string(), title: z.string(), location: z.string() });
export type Warehouse = z.output<typeof warehouseSchema>;

/** A host as typed, or the host of a pasted link. */
const pictureHost = text(2000)
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: /^[\w.-]{1,253}$/, error: 'Введите адрес сайта, например foto.ru' }))
  .transform((address) => new URL(address).host);

const exchange = {
  dialect: '1c',
  query: z.object({ type: text(40), mode: text(40), filename: anyText(500).optional() }),
  download: 'text/plain; charset=utf-8',
} as const;

export const importRoutes = {
  listImports: route('GET /staff/imports', MANAGERS, 'Imports, newest first', {
    query: pageQuery,
    response: pageOf(importSchema),
  }),
  getImportTemplate: route('GET /staff/imports/template', MANAGERS, 'The spreadsheet template', {
    download: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  }),
  createImport: route('POST /staff/imports', MANAGERS, 'Open an import, to add files to', {
    body: z.object({ supplier: optionalText(80) }),
    response: importSchema,
  }),
  getImport: route('GET /staff/imports/:id', MANAGERS, 'An import with its progress and figures', {
    params: byId,
    response: importSchema,
  }),
  addImportFile: route('POST /staff/imports/:id/files', MANAGERS, 'Add a file to an import', {
    params: byId,
    upload: { as: 'multipart', maxBytes: MAX_IMPORT_FILE_BYTES },
  }),
  previewImport: route('POST /staff/imports/:id/preview', MANAGERS, 'Start reading the files, changing no goods', {
    params: byId,
    body: z.object({ priceType: optionalText(300) }),
  }),
  applyImport: route('POST /staff/imports/:id/apply', MANAGERS, 'Start applying a previewed import', { params: byId }),
  cancelImport: route('POST /staff/imports/:id/cancel', MANAGERS, 'Drop an import that was not applied', {
    params: byId,
  }),
  listImportProblems: route('GET /staff/imports/:id/problems', MANAGERS, 'Skipped rows, then warnings', {
    params: byId,
    query: pageQuery,
    response: pageOf(problemSchema.extend({ id: z.string() })),
  }),
  listMissingGoods: route('GET /staff/imports/:id/missing', MANAGERS, 'Variants that the files left out', {
    params: byId,
    query: pageQuery,
    response: pageOf(
      z.object({ id: z.string(), title: z.string(), sku: z.string(), attributes: z.record(z.string(), z.string()) }),
    ),
  }),
  hideMissingGoods: route('POST /staff/imports/:id/missing/hide', MANAGERS, 'Hide them until a file lists them again', {
    params: byId,
  }),
  listSuppliers: route('GET /staff/suppliers', MANAGERS, 'The suppliers named in earlier imports', {
    query: pageQuery,
    response: pageOf(z.object({ name: z.string() })),
  }),
  listWarehouses: route('GET /staff/warehouses', MANAGERS, 'The warehouses that imports have named', {
    query: pageQuery,
    response: pageOf(warehouseSchema),
  }),
  mapWarehouse: route('PATCH /staff/warehouses/:id', MANAGERS, "Say where a warehouse's goods are sold", {
    params: byId,
    body: z.object({ location: z.union([z.enum([ONLINE, NOWHERE]), id]) }),
    response: warehouseSchema,
  }),
  listPictureHosts: route('GET /staff/picture-hosts', MANAGERS, 'Hosts that are allowed, or that files name', {
    query: pageQuery,
    response: pageOf(z.object({ id: z.string(), allowed: z.boolean(), waiting: z.int(), failed: z.int() })),
  }),
  allowPictureHost: route('POST /staff/picture-hosts', ADMINS, 'Allow a host, and try its failed pictures again', {
    body: z.object({ host: pictureHost }),
  }),
  forbidPictureHost: route('DELETE /staff/picture-hosts', ADMINS, 'Stop fetching pictures from a host', {
    query: z.object({ host: text(300) }),
  }),
  askExchange: route('GET /exchange/1c', ['exchange'], "A step of 1C's catalogue exchange", exchange),
  sendExchangeFile: route('POST /exchange/1c', ['exchange'], "A part of a file in 1C's catalogue exchange", {
    ...exchange,
    upload: { as: 'raw', maxBytes: 16 * 1024 ** 2 },
  }),
};
