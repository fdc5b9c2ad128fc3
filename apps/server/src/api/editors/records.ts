import { REASON_MESSAGES, Refusal, type Page, type Reason } from '@lukoshko/core';
import type { AuditAction, AuditEntry, RecordQuery } from '@lukoshko/core/staff';
import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { rows, transaction, type Db, type Tx } from '../../db/database';
import { found, isDuplicate, isMissingReference } from '../../db/errors';
import { byOffset } from '../../db/paging';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';
import { audit } from '../team/audit';
import { hasWords } from './matching';

/** A refusal that a form shows beside the field at `path`. */
export function refusalAt(path: string, reason: Reason): Refusal {
  return new Refusal(reason, { details: [{ path, message: REASON_MESSAGES[reason] }] });
}

/** One edit under way. A new record has no `before`, and one being deleted has no `form`. */
interface Edit<Row, Form> {
  shop: Shop;
  tx: Tx;
  request: FastifyRequest;
  id: string;
  before?: Row;
  form?: Form;
}

interface Rules<Row, Form, Counts> {
  table: PgTable & { id: PgColumn; $inferSelect: Row };
  /** Only lends its type to the hooks. */
  form: { parse(input: unknown): Form };
  searchIn: PgColumn[];
  order: (PgColumn | SQL)[];
  /** Figures that are shown with each record. */
  counts?: { [Name in keyof Counts]: SQL<Counts[Name]> };
  /** The unique field, and the refusal for a value that is taken. */
  unique?: [path: string, reason: Reason];
  /** The refusal for deleting a record that others point to. */
  inUse?: Reason;
  /** Runs before the write, and may refuse it. Gives columns to write over the form's own. */
  prepare?(edit: Edit<Row, Form> & { form: Form }): Promise<Partial<NoInfer<Row>> | void>;
  /** Runs before the write, and names the products whose listing the edit changes. */
  affected?(edit: Edit<Row, Form>): Promise<{ id: string }[]>;
  /** Runs once the record has been added or changed. */
  finish?(edit: Edit<Row, Form> & { form: Form }): Promise<void>;
  audit?: { action: AuditAction; details(row: Row): AuditEntry['details'] };
}

interface Asked {
  caller: { id: string };
  request: FastifyRequest;
}

interface Handlers<Shown, Form> {
  find(shop: Shop, call: { query: RecordQuery }): Promise<Page<Shown>>;
  create(shop: Shop, call: Asked & { body: Form }): Promise<Shown>;
  update(shop: Shop, call: Asked & { params: { id: string }; body: Form }): Promise<Shown>;
  remove(shop: Shop, call: Asked & { params: { id: string } }): Promise<Shown>;
}

/** The handlers of the contract's `recordRoutes`, for one table. */
export function recordEditor<Row, Form extends object, Counts = object>(
  rules: Rules<Row, Form, Counts>,
): Handlers<Row & Counts, Form> {
  type Shown = Row & Counts;
  const table: PgTable = rules.table;
  const key = rules.table.id;

  async function read(db: Db, which: SQL, skip = 0, take = 1): Promise<Shown[]> {
    const records = await db
      .select({ ...getTableColumns(table), ...(rules.counts as Record<string, SQL>) })
      .from(table)
      .where(which)
      .orderBy(...rules.order, key)
      .offset(skip)
      .limit(take);
    return records as Shown[];
  }

  async function write(edit: Edit<Row, Form>): Promise<void> {
    const { tx, id, before, form } = edit;
    try {
      if (!form) return void (await tx.delete(table).where(eq(key, id)));
      const columns: object = { ...form, ...(await rules.prepare?.({ ...edit, form })) };
      await (before ? tx.update(table).set(columns).where(eq(key, id)) : tx.insert(table).values({ ...columns, id }));
      await rules.finish?.({ ...edit, form });
    } catch (error) {
      if (rules.unique && isDuplicate(error)) throw refusalAt(...rules.unique);
      throw rules.inUse && !form && isMissingReference(error) ? new Refusal(rules.inUse) : error;
    }
  }

  function apply(shop: Shop, { caller, request }: Asked, knownId?: string, form?: Form): Promise<Shown> {
    const id = knownId ?? randomUUID();
    return transaction(shop.db, async (tx) => {
      // Edits of one table take turns, so a rule over several rows (no cycles, one admin left) holds in a race.
      await rows(tx, sql`select pg_advisory_xact_lock(hashtext(${`editor:${getTableName(table)}`}))`);
      const [before] = (await tx.select().from(table).where(eq(key, id)).for('update')) as Row[];
      if (knownId && !before) throw new Refusal('not_found');
      const edit = { shop, tx, request, id, before, form };
      const affected = (await rules.affected?.(edit)) ?? [];
      const [removed] = form ? [] : await read(tx, eq(key, id));
      await write(edit);
      const record = removed ?? found(await read(tx, eq(key, id)));
      if (rules.audit) {
        const change = removed ? 'deleted' : before ? 'updated' : 'created';
        const details = { change, ...rules.audit.details(record) };
        await audit(shop, tx, { actorId: caller.id, action: rules.audit.action, subjectId: id, details });
      }
      await refreshListing(
        tx,
        affected.map((product) => product.id),
        shop.clock.now(),
      );
      return record;
    });
  }

  return {
    find: ({ db }, { query }) =>
      byOffset(query, (skip, take) => read(db, hasWords(query.q, rules.searchIn), skip, take)),
    create: (shop, call) => apply(shop, call, undefined, call.body),
    update: (shop, call) => apply(shop, call, call.params.id, call.body),
    remove: (shop, call) => apply(shop, call, call.params.id),
  };
}
