import { and, arrayOverlaps, eq, sql } from 'drizzle-orm';
import { array, type Tx } from '../../db/database';
import { audit } from '../team/audit';
import type { Outcome } from './pipeline/run';
import { imports } from './tables';
import type { Importer } from './turn';

/** What the pipeline adds to a refusal. */
export interface RefusalDetails {
  file?: string;
  line?: number;
  priceTypes?: string[];
}

/** Stores what a preview (`ready`) or a real run (`done`) found. */
export async function recordOutcome(
  shop: Importer,
  tx: Tx,
  { id, actorId }: { id: string; actorId: string | null },
  status: 'ready' | 'done',
  { missingIds, ...outcome }: Outcome,
): Promise<void> {
  if (status === 'done') {
    // Only a source's latest full list says what is missing.
    if (missingIds)
      await tx
        .update(imports)
        .set({ missingIds: [] })
        .where(
          and(eq(imports.status, 'done'), arrayOverlaps(imports.sources, outcome.sources), sql`missing_ids <> '{}'`),
        );
    const { products, added, changed, skipped } = outcome.report;
    await audit(shop, tx, { actorId, action: 'import', subjectId: id, details: { products, added, changed, skipped } });
  }
  await tx
    .update(imports)
    .set({ ...outcome, status, percent: 100, missingIds: sql`${array(missingIds ?? [])}` })
    .where(eq(imports.id, id));
}
