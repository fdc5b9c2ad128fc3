import { changedFields } from '@lukoshko/core/staff';

interface Imported {
  externalId: string | null;
  editedFields: string[];
}

/** A record's `editedFields` once a manager has saved these fields: only what really changed is kept from imports. */
export function editedAfter(before: Imported, fields: object): string[] {
  if (before.externalId === null) return before.editedFields;
  return [...new Set([...before.editedFields, ...Object.keys(changedFields(before, fields))])];
}
