import { z } from 'zod';
import { MAX_AGE_MONTHS } from '../rules/age';
import { ONE_TIME_CODE_LENGTH } from '../rules/codes';
import { normalisePhone } from '../rules/phone';
import { counted } from '../words/numbers';

// Forms show these beside their fields, so they speak to people and not of types.
z.config({
  customError: (issue) => {
    const letters = (count: number | bigint): string => counted(Number(count), ['символа', 'символов', 'символов']);
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'Заполните это поле';
    if (issue.code === 'too_big')
      return `Не больше ${issue.origin === 'string' ? letters(issue.maximum) : issue.maximum}`;
    if (issue.code === 'too_small')
      return `Не меньше ${issue.origin === 'string' ? letters(issue.minimum) : issue.minimum}`;
    return 'Неверное значение';
  },
});

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

/** Trimmed text that may be empty. */
export const anyText = (max: number): z.ZodString =>
  z.string().trim().max(max).refine(isStorable, 'Недопустимый символ');
export const text = (max: number): z.ZodString => anyText(max).min(1);
/** Text that may be left out; an empty string clears it, as null does. */
export const optionalText = (max: number): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  anyText(max)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const kopecks = z.int().min(0, 'Сумма не может быть меньше нуля').max(10_000_000_00, 'Слишком большая сумма');
export const bonusCount = z.int().min(0).max(10_000_000);
export const ageMonths = z.int().min(0).max(MAX_AGE_MONTHS);
export const calendarDate = z.iso.date('Такой даты нет').refine((date) => date >= '1900', 'Такой даты нет');
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('Проверьте адрес почты'));

export const phone = z
  .string()
  .max(40)
  .transform(normalisePhone)
  .pipe(z.string('Введите номер мобильного: +7 и десять цифр'));

export const oneTimeCode = z
  .string()
  .trim()
  .regex(/^\d{1,12}$/, `Введите ${ONE_TIME_CODE_LENGTH} цифр кода`);

/** A moment in an answer: a Date on the server, ISO text for the caller. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((moment) => new Date(moment).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A moment in a request: ISO text from the caller, a Date on the server. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .refine((moment) => moment >= '1900' && moment < '3000', 'Такой даты нет')
  .transform((moment) => new Date(moment));

// A query string carries only text, so these take the typed value or its spelling.
export const queryInt = (min: number, max: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().int().min(min).max(max);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
export const queryList = <Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item> | z.input<Item>[]> =>
  z.union([z.array(item).max(50), item.transform((only) => [only])]);

export const pageQuery = z.object({ limit: queryInt(1, 100).default(24), cursor: text(200).optional() });
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The `details` of an `invalid_input` refusal. */
export const fieldFaults = z.array(z.object({ path: z.string(), message: z.string() }));
export const refusalBody = z.object({ reason: z.string(), message: z.string(), details: z.unknown().optional() });
