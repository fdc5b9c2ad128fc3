import type { ReactNode } from 'react';
import { Txt } from '../common';

/** Staff's plain text, a paragraph for each block between blank lines. */
export function Paragraphs({ text }: { text: string }): ReactNode {
  return text.split(/\n\s*\n/).map((paragraph, index) => (
    <Txt key={index} selectable>
      {paragraph}
    </Txt>
  ));
}
