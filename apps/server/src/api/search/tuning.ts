import { Refusal } from '@lukoshko/core';
import { searchTuningRoutes, type Synonym } from '@lukoshko/core/staff';
import { desc, eq } from 'drizzle-orm';
import { transaction, type Database, type Tx } from '../../db/database';
import { found, isDuplicate } from '../../db/errors';
import { byOffset } from '../../db/paging';
import { serve } from '../../http/domain';
import { hasWords } from '../editors/matching';
import { currentMirror } from '../listing/mirror';
import { pickPage } from '../listing/order';
import { findAsTyped } from './find';
import { missedSearches, synonyms } from './tables';

async function saveSynonym(db: Database, write: (tx: Tx) => Promise<Synonym[]>): Promise<Synonym> {
  try {
    return await transaction(db, async (tx) => {
      const saved = found(await write(tx));
      // If the phrase still finds nothing, the next search for it lists it again.
      await tx.delete(missedSearches).where(eq(missedSearches.phrase, saved.phrase));
      return saved;
    });
  } catch (error) {
    if (!isDuplicate(error)) throw error;
    throw new Refusal('invalid_input', { details: [{ path: 'meaning', message: 'Такой синоним уже есть' }] });
  }
}

export const tuningEndpoints = serve(searchTuningRoutes, {
  listSynonyms: ({ db }, { query }) =>
    byOffset(query, (skip, take) =>
      db
        .select()
        .from(synonyms)
        .where(hasWords(query.q, [synonyms.phrase, synonyms.meaning]))
        .orderBy(synonyms.phrase, synonyms.meaning)
        .offset(skip)
        .limit(take),
    ),
  createSynonym: ({ db }, { body }) => saveSynonym(db, (tx) => tx.insert(synonyms).values(body).returning()),
  updateSynonym: ({ db }, { params, body }) =>
    saveSynonym(db, (tx) => tx.update(synonyms).set(body).where(eq(synonyms.id, params.id)).returning()),
  deleteSynonym: async ({ db }, { params }) =>
    found(await db.delete(synonyms).where(eq(synonyms.id, params.id)).returning()),
  async trySearch(shop, { query }) {
    const mirror = await currentMirror(shop);
    const matches = await findAsTyped(shop.db, mirror, query.q);
    const [first] = pickPage(mirror.goods, matches, { limit: 1 }).items;
    return { total: matches.found.length, example: first?.title ?? null };
  },
  listMissedSearches: ({ db }, { query }) =>
    byOffset(query, (skip, take) =>
      db
        .select()
        .from(missedSearches)
        .orderBy(desc(missedSearches.times), desc(missedSearches.lastAt), missedSearches.id)
        .offset(skip)
        .limit(take),
    ),
  dismissMissedSearch: async ({ db }, { params }) =>
    found(await db.delete(missedSearches).where(eq(missedSearches.id, params.id)).returning()),
});
