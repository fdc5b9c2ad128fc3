import type { Control, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { z } from 'zod';

/** What a form's hook hands to the screens and sheets that show it. */
export interface RecordForm<Schema extends z.ZodType<unknown, FieldValues>, Saved> {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  setFocus: UseFormSetFocus<z.input<Schema>>;
  unsaved: boolean;
  saving: boolean;
  save(onSaved?: (saved: Saved) => void): Promise<void>;
}
