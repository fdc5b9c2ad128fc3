interface Stocked {
  stock: readonly { storeId: string; qty: number }[];
}

/** Units for sale at one location: `online`, or a store's id. */
export function unitsAt({ stock }: Stocked, location: string | null | undefined): number {
  return stock.find((level) => level.storeId === location)?.qty ?? 0;
}

export function isAnywhere({ stock }: Stocked): boolean {
  return stock.some(({ qty }) => qty > 0);
}

/** How many of these lines a location can supply in full. */
export function linesAt(lines: readonly (Stocked & { qty: number })[], location: string): number {
  return lines.filter((line) => unitsAt(line, location) >= line.qty).length;
}
