const GAP = String.raw`[\s().\-‐-―_\u200e\u202a-\u202e]{0,3}`;
const digits = (count: string): string => String.raw`(?:${GAP}\d){${count}}`;

// The shapes are narrow, so that lists of sizes, dates and prices stay readable.
const SHAPES = [
  String.raw`(?:\+ ?)?[78]${GAP}[3489]${digits('9')}`,
  String.raw`\+${digits('10,15')}`,
  String.raw`\(?[3489]\d\d${digits('7')}`,
  String.raw`\d{3}-\d\d-\d\d`,
];
const PHONE = new RegExp(String.raw`(?<!\d)(?:${SHAPES.join('|')})(?!\d)`, 'g');

/** Text that strangers will read, with its phone numbers masked. */
export function hidePhones(text: string): string {
  return text.replace(PHONE, '[номер скрыт]');
}
