import { isAnywhere, ONLINE, SIZE_ATTRIBUTE, sumOf, unitsAt, type Variant } from '@lukoshko/core';

export interface Axis {
  name: string;
  /** `variant` is what choosing the value leads to; without one, the value is disabled. */
  options: { value: string; variant?: Variant }[];
}

function best(variants: Variant[], score: (variant: Variant) => number): Variant | undefined {
  return [...variants].sort((a, b) => score(b) - score(a))[0];
}

/**
 * The choices around the current variant. Each axis is narrowed by those above it and not by those below,
 * so every variant in stock can be reached.
 */
export function axesOf(variants: Variant[], current: Variant): Axis[] {
  const names = [...new Set(variants.flatMap(({ attributes }) => Object.keys(attributes)))].sort(
    (a, b) => Number(b === SIZE_ATTRIBUTE) - Number(a === SIZE_ATTRIBUTE),
  );
  const agrees = (variant: Variant, name: string): boolean => variant.attributes[name] === current.attributes[name];
  return names.map((name, depth) => {
    const reachable = variants.filter(
      (variant) => isAnywhere(variant) && names.slice(0, depth).every((above) => agrees(variant, above)),
    );
    const values = [...new Set(variants.map((variant) => valueOf(variant, name)))];
    const options = values.map((value) => ({
      value,
      variant: best(
        reachable.filter((variant) => valueOf(variant, name) === value),
        (variant) => sumOf(names, (other) => Number(agrees(variant, other))),
      ),
    }));
    return { name, options };
  });
}

/** Imported variants don't always share their attributes. */
export function valueOf(variant: Variant, name: string): string {
  return variant.attributes[name] ?? 'Не указан';
}

/** How much room a size such as `86` or `80–86` leaves a child; Infinity if it is too small or on another scale. */
function roomIn(size: string, worn: string): number {
  if (size.toLowerCase() === worn.toLowerCase()) return 0;
  const [from = NaN, to = from] = size.match(/\d+/g)?.map(Number) ?? [];
  const height = parseInt(worn, 10);
  return to >= height ? Math.max(0, from - height) : Infinity;
}

/** False for shoes and nappies, whose sizes have nothing to do with the one that a child wears. */
export function hasSizeFor(variants: Variant[], worn: string): boolean {
  return variants.some(({ attributes }) => roomIn(attributes[SIZE_ATTRIBUTE] ?? '', worn) < Infinity);
}

/** The variant that a product opens on: in stock, in the child's size or the next one up, and deliverable. */
export function firstVariant(variants: Variant[], worn: string | null | undefined): Variant | undefined {
  const misfit = ({ attributes }: Variant): number =>
    Math.min(1000, roomIn(attributes[SIZE_ATTRIBUTE] ?? '', worn ?? ''));
  const cheapestFirst = variants.filter(isAnywhere).sort((a, b) => a.price - b.price);
  return best(cheapestFirst, (variant) => Math.sign(unitsAt(variant, ONLINE)) - 2 * misfit(variant)) ?? variants[0];
}
