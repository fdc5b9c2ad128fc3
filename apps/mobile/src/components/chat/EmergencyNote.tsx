import type { ReactNode } from 'react';
import { Note } from '../common';

export function EmergencyNote({ className }: { className?: string }): ReactNode {
  return (
    <Note
      tone="error"
      text={'Это не экстренная помощь. Если ребёнку плохо, звоните 103\u00a0или\u00a0112.'}
      className={className}
    />
  );
}
