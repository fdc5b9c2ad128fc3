function wordsOf(text: string): string[] {
  const folded = text.toLowerCase().replace(/ё/g, 'е');
  return folded.match(/\p{L}{2,}/gu) ?? [];
}

/** Whether the text uses a word of these names in any grammatical case. It errs toward yes. */
export function mentionsAny(text: string, names: readonly string[]): boolean {
  const stems = names.flatMap(wordsOf).map((word) => word.replace(/(?<=..)[аеиоуыэюяйь]{1,2}$/, ''));
  return wordsOf(text).some((word) => stems.some((stem) => word.startsWith(stem)));
}
