const FEW = 5;

export function describeUnits(qty: number): string {
  if (qty === 0) return 'Нет в наличии';
  return qty <= FEW ? `Осталось ${qty}\u00a0шт.` : 'В наличии';
}
