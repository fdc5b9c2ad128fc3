import { DAY, later } from '@lukoshko/core';
import { MAX_PHRASE_LENGTH } from '@lukoshko/core/staff';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import type { Shop } from '../../shop';
import { wordsOf } from './words';

const KEPT_PHRASES = 2000;
const KEPT_DAYS = 90;
/** The shortest phone number. Card and gift card numbers are longer still. */
const PRIVATE_DIGITS = 7;

export async function recordMiss({ db, clock }: Shop, text: string): Promise<void> {
  const phrase = text.toLowerCase().replace(/\s+/g, ' ');
  const mayBePrivate = phrase.includes('@') || phrase.replace(/\P{N}/gu, '').length >= PRIVATE_DIGITS;
  if (mayBePrivate || phrase.length > MAX_PHRASE_LENGTH || wordsOf(phrase).length === 0) return;
  await rows(
    db,
    sql`insert into missed_searches (phrase, times, last_at) values (${phrase}, 1, ${clock.now()})
        on conflict (phrase) do update set times = missed_searches.times + 1, last_at = excluded.last_at`,
  );
}

export async function trimMisses({ db, clock }: Shop): Promise<void> {
  await db.execute(
    sql`delete from missed_searches
        where last_at < ${later(clock.now(), -KEPT_DAYS * DAY)}
           or id in (select id from missed_searches order by times desc, last_at desc offset ${KEPT_PHRASES})`,
  );
}
