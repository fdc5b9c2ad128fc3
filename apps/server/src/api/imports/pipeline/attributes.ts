import { COLOUR_ATTRIBUTE, SIZE_ATTRIBUTE, type Attributes } from '@lukoshko/core';
import type { OfferFacts, Pair } from '../readers/contents';
import { oneLine } from '../readers/text';

const OTHER_ATTRIBUTE = 'Вариант';
const MAX_ATTRIBUTES = 10;
const SIZE = /^(?:р(?:азмер|-р|ост|\.)?\s*)?(\d{1,3}(?:[.,]5)?(?:\s?[-/–]\s?\d{1,3})?(?:\s?см)?|\d?X{0,3}[SL]|M)$/i;
const COLOUR =
  /(^|[ -])(бел|ч[её]рн|сер|красн|син|голуб|зел[её]н|ж[её]лт|розов|оранжев|фиолетов|бежев|коричнев|сиренев|бирюзов|бордов|мятн|молочн)(ый|ий|ой|ая|яя|ое|ее|ые|ие)$/i;

/** 1C adds the kind of goods to a name, as in «Размер (Обувь)». */
function usualName(name: string): string {
  const bare = oneLine(name, 80).replace(/ ?\(.*\)$/, '');
  if (/^(размер|size)$/i.test(bare)) return SIZE_ATTRIBUTE;
  return /^(цвет|colou?r)$/i.test(bare) ? COLOUR_ATTRIBUTE : oneLine(bare, 40);
}

function tidy(pairs: Pair[]): Map<string, string> {
  const tidied = new Map<string, string>();
  for (const pair of pairs) {
    const [name, value] = [usualName(pair[0]), oneLine(pair[1], 80)];
    if (name && value && !tidied.has(name)) tidied.set(name, value);
  }
  return tidied;
}

/** «Боди (80, синий)». Brackets that the product's own title ends with say nothing about the variant. */
function inBrackets(name: string, title: string): Pair[] {
  const [brackets, inner = ''] = /\(([^()]*)\)$/.exec(name) ?? [];
  if (!brackets || title.endsWith(brackets)) return [];
  const others: string[] = [];
  const known = inner.split(/,\s+|;\s*/).flatMap((part): Pair[] => {
    const [, label, value] = /^([^:]+):(.+)$/.exec(part) ?? [];
    const size = SIZE.exec(part)?.[1];
    if (label && value) return [[label, value]];
    if (size) return [[SIZE_ATTRIBUTE, size]];
    if (COLOUR.test(part)) return [[COLOUR_ATTRIBUTE, part]];
    others.push(part);
    return [];
  });
  return [...known, [OTHER_ATTRIBUTE, others.join(', ')]];
}

/** The attributes of each of a product's offers, or undefined where the files say nothing of them. */
export function attributesOf(offers: OfferFacts[], title: string): (Attributes | undefined)[] {
  const properties = offers.map((offer) => tidy(offer.properties ?? []));
  const telling = new Set([SIZE_ATTRIBUTE, COLOUR_ATTRIBUTE]);
  for (const own of properties)
    for (const [name, value] of own) if (properties[0]?.get(name) !== value) telling.add(name);

  const found = offers.map((offer, index) => {
    if (offer.properties) return [...(properties[index] ?? [])].filter(([name]) => telling.has(name));
    const pairs = offer.attributes ?? (offer.name ? inBrackets(oneLine(offer.name, 500), title) : undefined);
    return pairs && [...tidy(pairs)];
  });
  const uses = new Map<string, number>();
  for (const pairs of found) uses.set(String(pairs), (uses.get(String(pairs)) ?? 0) + 1);

  return found.map((pairs, index) => {
    if (!pairs) return undefined;
    const attributes = Object.fromEntries(pairs.slice(0, MAX_ATTRIBUTES));
    if (uses.get(String(pairs)) === 1) return attributes;
    // A shopper must be able to pick each one.
    const label = offers[index]?.name || offers[index]?.sku || String(index + 1);
    return { ...attributes, [OTHER_ATTRIBUTE]: oneLine(label, 80) };
  });
}
