import { Refusal } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { array, type Db, type Tx } from '../../../db/database';
import { idOf, type Contents } from '../readers/contents';
import { folded, oneLine } from '../readers/text';
import { importTerms } from '../tables';

type Term = typeof importTerms.$inferSelect;

export interface Terms {
  /** By external id: these files' terms, and those that the same source sent before. */
  titles: Map<string, string>;
  priceType: { key: string; title: string } | undefined;
  changed: Term[];
}

export interface Wish {
  priceType: string | null;
  /** Nobody is there to ask, so the last answer stands. */
  unattended: boolean;
}

const NOT_RETAIL = /закуп|поставщ|себест|(?<![а-я])опт|purchase|wholesale|cost/i;

/** Titles by key, numbered where 1C has two types of one name. */
function choicesOf(keys: Set<string>, titles: Map<string, string>): Map<string, string> {
  const choices = new Map<string, string>();
  for (const key of keys) {
    const title = titles.get(key) || idOf(key);
    choices.set(key, [...choices.values()].includes(title) ? `${title} (${choices.size + 1})` : title);
  }
  return choices;
}

function choosePriceType(choices: Map<string, string>, stored: Map<string, Term>, wish: Wish): string {
  const keys = [...choices.keys()];
  const wasPassedOver = (key: string): boolean => stored.get(key)?.chosen === false;
  const last = [...stored.values()].find((term) => term.chosen)?.externalId;
  let chosen: string | undefined;
  if (wish.priceType) {
    const wanted = folded(wish.priceType);
    chosen = keys.find((key) => folded(choices.get(key) ?? '') === wanted || idOf(key) === wish.priceType);
  } else if (wish.unattended && last && (choices.has(last) || keys.every(wasPassedOver))) chosen = last;
  else if (keys.length === 1)
    chosen = keys.find((key) => !wasPassedOver(key) && !NOT_RETAIL.test(choices.get(key) ?? ''));
  if (!chosen) throw new Refusal('import_price_type_needed', { details: { priceTypes: [...choices.values()] } });
  return chosen;
}

/** Joins the files' terms with the stored ones, and settles which price the shop sells at, or refuses in order to ask. */
export async function planTerms(db: Db, contents: Contents, wish: Wish): Promise<Terms> {
  const found = await db
    .select()
    .from(importTerms)
    .where(sql`split_part(external_id, ':', 1) = any(${array([...contents.sources])})`);
  const stored = new Map(found.map((term) => [term.externalId, term]));
  const titles = new Map(found.map((term) => [term.externalId, term.title]));
  for (const [key, title] of contents.terms) titles.set(key, oneLine(title));

  const choices = choicesOf(contents.priceTypes, titles);
  const key = contents.hasTypedPrices ? choosePriceType(choices, stored, wish) : undefined;
  const isAnswer = key !== undefined && wish.priceType !== null;

  const changed = [...new Set([...titles.keys(), ...choices.keys()])].flatMap((externalId) => {
    const before = stored.get(externalId);
    let chosen = before?.chosen ?? (choices.size > 1 && choices.has(externalId) ? false : null);
    if (isAnswer && (chosen !== null || externalId === key)) chosen = externalId === key;
    const title = titles.get(externalId) ?? '';
    return before?.title === title && before.chosen === chosen ? [] : { externalId, title, chosen };
  });
  return { titles, changed, priceType: key === undefined ? undefined : { key, title: titles.get(key) ?? '' } };
}

export async function writeTerms(tx: Tx, { changed }: Terms): Promise<void> {
  await tx.execute(
    sql`insert into import_terms (external_id, title, chosen)
        select * from json_to_recordset(${JSON.stringify(changed)}) as given("externalId" text, title text, chosen bool)
        on conflict (external_id) do update set title = excluded.title, chosen = excluded.chosen`,
  );
}
