import { Refusal, type Reason } from '@lukoshko/core';
import type { Amount } from '@lukoshko/core/staff';
import { SaxesParser } from 'saxes';

const MAX_DEPTH = 64;
const MAX_RECORD_CHARACTERS = 8_000_000;
const MAX_RECORD_ELEMENTS = 200_000;

export interface XmlElement {
  /** Without its namespace. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
  line: number;
}

interface Selection {
  /** Called as each element outside a record opens. A record is gathered with all that it holds. */
  isRecord(element: XmlElement, parent: string | undefined): boolean;
  /** An element in which people leave HTML unescaped. Its tags are kept as part of its text. */
  markup?: string;
}

/** Streams a document's records. The parser never loads a DTD or expands an entity of the document's own. */
export async function* xmlRecords(
  text: AsyncIterable<string>,
  { isRecord, markup }: Selection,
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  const finished: XmlElement[] = [];
  let record: XmlElement | undefined;
  let markupDepth = Infinity;
  let start = 0;
  let elements = 0;

  function refuse(reason: Reason): never {
    throw new Refusal(reason, { details: { line: parser.line } });
  }
  function addText(more: string): void {
    const element = open.at(-1);
    if (record && element) element.text += more;
  }

  parser.on('error', () => refuse('import_broken'));
  parser.on('doctype', (doctype) => doctype.includes('<!ENTITY') && refuse('import_entities'));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '', line: parser.line };
    const parent = open.at(-1);
    if (open.push(element) > MAX_DEPTH) refuse('import_too_deep');
    if (element.name === markup) markupDepth = Math.min(markupDepth, open.length);
    if (record) {
      parent?.children.push(element);
      if ((elements += 1) > MAX_RECORD_ELEMENTS) refuse('import_too_large');
      return;
    }
    [start, elements] = [parser.position, 0];
    if (isRecord(element, parent?.name)) record = element;
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (open.length < markupDepth) markupDepth = Infinity;
    else if (element) addText(`<${element.name}>${element.text && `${element.text}</${element.name}>`}`);
    if (!record || element !== record) return;
    finished.push(record);
    record = undefined;
  });

  let written = 0;
  for await (const chunk of text) {
    // Site engines often print an empty line before the declaration.
    const part = written === 0 ? chunk.trimStart() : chunk;
    parser.write(part);
    written += part.length;
    if (written - start > MAX_RECORD_CHARACTERS) refuse('import_too_large');
    yield* finished.splice(0);
  }
  parser.close();
}

/** The elements at the end of a path of names. */
export function all(element: XmlElement, name: string, ...rest: string[]): XmlElement[] {
  const found = element.children.filter((child) => child.name === name);
  const [next, ...others] = rest;
  return next ? found.flatMap((child) => all(child, next, ...others)) : found;
}

export function textOf(element: XmlElement, ...path: string[]): string | undefined {
  let found: XmlElement | undefined = element;
  for (const name of path) found = found?.children.find((child) => child.name === name);
  return found?.text.trim();
}

/** XML doesn't group thousands, so «5.000» is five. */
export function xmlAmount(text: string): Amount {
  return /^-?\d{1,12}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : text;
}
