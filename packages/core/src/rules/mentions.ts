const STREET_KINDS = /^(ул|улица|пр|просп|проспект|пер|переулок|наб|набережная|пл|площадь|бул|бульвар|шоссе|проезд)$/;
const LONGEST_ENDING = 3;

function wordsOf(text: string): string[] {
  const folded = text.toLowerCase().replace(/ё/g, 'е');
  return folded.match(/\p{L}{2,}/gu) ?? [];
}

/** Whether the text uses a word of these names in any grammatical case. It errs toward yes. */
export function mentionsAny(text: string, names: readonly string[]): boolean {
  const stems = names
    .flatMap(wordsOf)
    .filter((word) => !STREET_KINDS.test(word))
    .map((word) => word.replace(/(?<=..)[аеиоуыэюяйь]{1,2}$/, ''));
  return wordsOf(text).some((word) =>
    stems.some((stem) => word.startsWith(stem) && word.length <= stem.length + LONGEST_ENDING),
  );
}
