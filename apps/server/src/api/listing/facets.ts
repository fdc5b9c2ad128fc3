import { COLOUR_ATTRIBUTE, SIZE_ATTRIBUTE, type Facets } from '@lukoshko/core';
import type { Option } from './options';

// A whole catalogue has thousands of values. Past these limits a facet keeps the commonest, and always what is chosen.
const MAX_CHOICES = 200;
const MAX_ATTRIBUTES = 12;

type Counts = Map<Option, number>;

/** Options with their counts, in natural order. A chosen one stays at a count of 0, so that it can be unticked. */
export function choicesOf(options: Option[], counts: Counts, chosen: Option[]): Facets['brands'] {
  const countOf = (option: Option): number => counts.get(option) ?? 0;
  const offered =
    options.length > MAX_CHOICES
      ? options.toSorted((a, b) => countOf(b) - countOf(a) || a.place - b.place).slice(0, MAX_CHOICES)
      : options;
  return [...new Set([...offered, ...chosen])]
    .sort((a, b) => a.place - b.place)
    .map((option) => ({ value: option.value, count: countOf(option) }));
}

/** Size and colour come first, and then the attributes that most goods have. */
export function attributeFacets(counts: Counts, chosen: Option[]): Facets['attributes'] {
  const byName = new Map(chosen.map(({ name }) => [name, { name, options: [] as Option[], uses: 0 }]));
  for (const [option, count] of counts) {
    const facet = byName.get(option.name) ?? { name: option.name, options: [], uses: 0 };
    facet.options.push(option);
    facet.uses += count;
    byName.set(option.name, facet);
  }
  const rank = (name: string): number => [COLOUR_ATTRIBUTE, SIZE_ATTRIBUTE].indexOf(name);
  const chosenOf = (name: string): Option[] => chosen.filter((option) => option.name === name);
  return [...byName.values()]
    .sort((a, b) => rank(b.name) - rank(a.name) || b.uses - a.uses || (a.name < b.name ? -1 : 1))
    .filter(({ name }, place) => place < MAX_ATTRIBUTES || chosenOf(name).length > 0)
    .map(({ name, options }) => ({ name, values: choicesOf(options, counts, chosenOf(name)) }));
}
