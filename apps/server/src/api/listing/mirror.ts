import type { Category } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import { anyId } from '../../db/any-id';
import { rows, type Database } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { patternOf, type SynonymRule } from '../search/readings';
import { synonyms } from '../search/tables';
import { wordsOf } from '../search/words';
import { Goods, type ListedProduct } from './goods';
import { refreshFound } from './refresh';
import { CategoryTree } from './tree';

// Counting the facets of a large category in SQL reads every variant in it on every request. So each process keeps
// a copy of the listing, and before every use asks the database what has been committed since it last asked.
// The copy is never older than the request that reads it, and it needs neither a time limit nor a notification.

const BATCH = 500;
/** A snapshot in which no transaction is visible. */
const NOTHING_SEEN = '1:1:';

type Source = Pick<Shop, 'db' | 'clock'>;

interface News {
  snapshot: string;
  changedIds: string[];
  hasNewTexts: boolean;
  hasStalePrices: boolean | null;
  /** Differs after any change of a category or a synonym, and after a product is deleted. */
  stamp: string;
}

/** `offset 0` keeps it one index probe for each range, which is nearly always empty. */
const changedIn = (table: string): SQL =>
  sql.raw(`select product_id from unseen,
           lateral (select product_id from ${table} where changed_by >= since and changed_by < until offset 0) changed`);

function newsSince(snapshot: string, now: Date): SQL {
  // The first reading takes every row: those restored from a dump carry another server's transaction numbers.
  const atLeast = snapshot === NOTHING_SEEN ? Number.MAX_SAFE_INTEGER : 0;
  // `unseen` has the transactions that have ended since the snapshot: those begun after it, and those then under way.
  return sql`
    with snapshots as materialized (select ${snapshot}::pg_snapshot as seen, pg_current_snapshot() as fresh),
    unseen (since, until) as (
      select pg_snapshot_xmax(seen)::text::bigint, greatest(pg_snapshot_xmax(fresh)::text::bigint, ${atLeast}) from snapshots
      union all
      select xid::text::bigint, xid::text::bigint + 1
      from snapshots, pg_snapshot_xip(seen) xid where pg_visible_in_snapshot(xid, fresh)
    )
    select fresh::text as snapshot,
           to_json(array(${changedIn('listing')} union all ${changedIn('popularity')})) as "changedIds",
           array(${changedIn('search_texts')}) <> '{}' as "hasNewTexts",
           (select min(stale_at) from listing) <= ${now} as "hasStalePrices",
           md5(concat(array(select xmin from categories), array(select xmin from synonyms),
                      (select count(*) from search_texts where product_id is null))) as stamp
    from snapshots`;
}

export class Mirror {
  readonly goods = new Goods();
  tree = new CategoryTree([]);
  synonyms: SynonymRule[] = [];
  /** Replaced after any change, so that what was worked out from the mirror can be tied to it. */
  edition = {};
  private seen = { snapshot: NOTHING_SEEN, stamp: '' };
  private running: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<void>;

  /** A check under way may have looked before the caller's request came, so callers share the one after it. */
  catchUp(source: Source): Promise<void> {
    if (!this.waiting) {
      this.waiting = this.running.then(() => {
        this.waiting = undefined;
        return this.readNews(source.db, source.clock.now());
      });
      this.running = this.waiting.catch(() => undefined);
    }
    return this.waiting;
  }

  private async readNews(db: Database, now: Date): Promise<void> {
    const { snapshot, stamp, changedIds, hasNewTexts, hasStalePrices } = found(
      await rows<News>(db, newsSince(this.seen.snapshot, now)),
    );
    if (hasStalePrices) {
      // A deal has just begun or ended.
      await refreshFound(db, sql`select product_id as id from listing where stale_at <= ${now}`, now);
      return this.readNews(db, now);
    }
    const ids = [...new Set(changedIds)];
    for (let start = 0; start < ids.length; start += BATCH) await this.readGoods(db, ids.slice(start, start + BATCH));
    if (hasNewTexts) this.goods.dropIndexes();
    if (stamp !== this.seen.stamp) await this.readSmallTables(db);
    if (ids.length > 0 || hasNewTexts || stamp !== this.seen.stamp) this.edition = {};
    this.seen = { snapshot, stamp };
  }

  private async readGoods(db: Database, ids: string[]): Promise<void> {
    const listed = await rows<{ product: ListedProduct }>(
      db,
      sql`select json_build_object('seq', p.seq, 'onSale', l.on_sale, 'tile', l.tile, 'variants', l.variants,
                   'unitsOrdered', coalesce((select units from popularity where product_id = p.id), 0)) as product
          from listing l, lateral (select id, seq from products where id = l.product_id offset 0) p
          where l.product_id = ${anyId(ids)}`,
    );
    for (const { product } of listed) this.goods.put(product);
  }

  private async readSmallTables(db: Database): Promise<void> {
    this.tree = new CategoryTree(
      await rows<Category>(
        db,
        sql`select id, parent_id as "parentId", title, sort, icon from categories order by sort, title`,
      ),
    );
    const pairs = await db.select().from(synonyms).orderBy(synonyms.phrase, synonyms.meaning);
    this.synonyms = pairs.map(({ phrase, meaning }) => ({ pattern: patternOf(phrase), meaning: wordsOf(meaning) }));
    const deleted = await rows<{ seq: number }>(
      db,
      sql`select product_seq::float8 as seq from search_texts where product_id is null`,
    );
    for (const { seq } of deleted) this.goods.remove(seq);
  }
}

const mirrors = new WeakMap<Database, Mirror>();

export function discardMirror(db: Database): void {
  mirrors.delete(db);
}

/** The catalogue with every change committed before this call, and with the prices of this instant. */
export async function currentMirror(source: Source): Promise<Mirror> {
  const mirror = mirrors.get(source.db) ?? new Mirror();
  mirrors.set(source.db, mirror);
  await mirror.catchUp(source);
  return mirror;
}
