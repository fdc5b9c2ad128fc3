import { analyse } from 'chardet';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

/** Russian files that aren't Unicode are windows-1251. */
export function encodingOf(head: Buffer): string {
  return analyse(head).find(({ name }) => ENCODINGS.includes(name))?.name ?? 'windows-1251';
}

export async function* decoded(bytes: AsyncIterable<Buffer>, encoding = 'UTF-8'): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Cuts text to a length, and drops what can't be seen or stored. */
export function storable(text: string, max: number): string {
  return text
    .normalize()
    .slice(0, max)
    .replace(/[^\P{Cc}\n]|[\p{Cs}\u00ad\u200b\ufeff]/gu, '')
    .trim();
}

export const oneLine = (text: string, max = 200): string => storable(text.replace(/\s+/g, ' ').trim(), max);

/** For comparing names however they were typed. */
export const folded = (text: string): string => oneLine(text, 1000).toLowerCase().replaceAll('ё', 'е');
