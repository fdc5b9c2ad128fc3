/** A Russian mobile number as `+79001234567`, or null. Codes go to no other numbers, which would invite SMS fraud. */
export function normalisePhone(typed: string): string | null {
  // Phone books wrap a copied number in invisible direction marks.
  const bare = typed.replace(/[\s().\-‐-―\u200e\u202a-\u202e]/g, '');
  const national = /^(?:\+?7|8)?(9\d{9})$/.exec(bare)?.[1];
  return national ? `+7${national}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/, '+7 $1 $2-$3-$4');
}
