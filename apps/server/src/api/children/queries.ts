import { ageInMonths, type Child } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import type { Shop } from '../../shop';

/** The children of a person's family as she may see them: health notes go to their creator alone. */
export async function childrenSeenBy(shop: Shop, db: Db, profileId: string): Promise<Child[]> {
  const all = await rows<Required<Omit<Child, 'ageMonths'>>>(
    db,
    sql`select c.id, me.family_id as "familyId", c.created_by as "createdBy", c.name, c.sex,
               to_char(c.birth_date, 'YYYY-MM-DD') as "birthDate",
               c.clothing_size as "clothingSize", c.health_notes as "healthNotes"
        from profiles me
        join profiles member on member.family_id = me.family_id
        join children c on c.created_by = member.id
        where me.id = ${profileId}
        order by c.seq`,
  );
  const today = shop.today();
  return all.map(({ healthNotes, ...child }) => ({
    ...child,
    ageMonths: ageInMonths(child.birthDate, today),
    ...(child.createdBy === profileId && { healthNotes }),
  }));
}
