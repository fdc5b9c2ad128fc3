import { AGE_BANDS, type AgeBandId } from '@lukoshko/core';
import { birthDatesAged } from '@lukoshko/core/staff';
import { sql, type SQL } from 'drizzle-orm';

/** Whether a row of `profiles` is in the audience. Consent and the birth dates of the family's children decide, and nothing else. */
export function inAudience(ageBand: AgeBandId | null | undefined, today: string): SQL {
  const band = AGE_BANDS.find(({ id }) => id === ageBand);
  if (!band) return sql`profiles.push_promo`;
  const { first, last } = birthDatesAged(band, today);
  return sql`profiles.push_promo and profiles.family_id in (
    select parent.family_id from children c join profiles parent on parent.id = c.created_by
    where c.birth_date between ${first} and ${last ?? 'infinity'})`;
}
