import { isEan13 } from '@lukoshko/core';
import { useWindowEvent } from '@mantine/hooks';
import { useRef, type KeyboardEvent } from 'react';

const BARCODE_LENGTH = 13;

/** Marks a control as a stop on Enter's way through the form. */
export const STOP = { 'data-stop': true };

/** A scanner ends with Enter, which must not commit the receipt: Enter goes to the next stop, and Ctrl+Enter commits. */
export function stepOnEnter(event: KeyboardEvent<HTMLFormElement>): void {
  const { key, target, currentTarget: form } = event;
  if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
  event.preventDefault();
  if (event.ctrlKey || event.metaKey) return form.requestSubmit();
  const stops = [...form.querySelectorAll<HTMLElement>('[data-stop]:enabled')];
  stops.find((stop) => target.compareDocumentPosition(stop) & Node.DOCUMENT_POSITION_FOLLOWING)?.focus();
}

/**
 * Catches a card's barcode wherever the focus is. By then the scanner has typed it into that field, so `onScan` also
 * gets what `snapshot` returned before the first digit.
 */
export function useScanner<State>(snapshot: () => State, onScan: (barcode: string, before: State) => void): void {
  const run = useRef<{ digit: string; before: State }[]>([]);
  useWindowEvent('focusin', () => (run.current = []));
  useWindowEvent(
    'keydown',
    (event) => {
      const typed = run.current.slice(-BARCODE_LENGTH);
      run.current = /^\d$/.test(event.key) ? [...typed, { digit: event.key, before: snapshot() }] : [];
      const barcode = typed.map(({ digit }) => digit).join('');
      if (event.key !== 'Enter' || !typed[0] || !isEan13(barcode)) return;
      event.preventDefault();
      event.stopPropagation();
      onScan(barcode, typed[0].before);
    },
    { capture: true },
  );
}
