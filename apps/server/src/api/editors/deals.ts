import { dealForm, type DealGoods } from '@lukoshko/core/staff';
import { desc, eq, sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../db/database';
import { dealPrices, dealProducts, deals } from '../content/tables';
import { recordEditor, refusalAt } from './records';

export const dealEditor = recordEditor({
  table: deals,
  form: dealForm,
  searchIn: [deals.title, deals.subtitle],
  order: [desc(deals.endsAt)],
  counts: { productCount: sql<number>`(select count(*)::int from deal_products where deal_id = deals.id)` },
  audit: { action: 'deal_change', details: ({ title, endsAt }) => ({ title, endsAt: endsAt.toISOString() }) },
  affected: ({ tx, id, form }) =>
    rows(
      tx,
      sql`select v.product_id as id from deal_prices dp join variants v on v.id = dp.variant_id where dp.deal_id = ${id}
          union select product_id from deal_products where deal_id = ${id}
          union select unnest(${array(form?.productIds ?? [])}::uuid[])`,
    ),
  async finish({ tx, id, form: { productIds, salePrices } }) {
    // Only the deal's own goods take a sale price: taking a product out takes its prices too.
    const offered = await rows<{ id: string; price: number | null }>(
      tx,
      sql`select id, price from variants where product_id = any(${array(productIds)}) order by seq`,
    );
    const reduced = offered.filter((variant) => salePrices[variant.id]);
    const dearer = reduced.find((variant) => Number(salePrices[variant.id]) >= (variant.price ?? Infinity));
    if (dearer) throw refusalAt(`salePrices.${dearer.id}`, 'sale_price_too_high');

    await tx.delete(dealProducts).where(eq(dealProducts.dealId, id));
    await tx.delete(dealPrices).where(eq(dealPrices.dealId, id));
    await rows(
      tx,
      sql`insert into deal_products (deal_id, product_id)
          select distinct ${id}::uuid, unnest(${array(productIds)}::uuid[])`,
    );
    const variantIds = reduced.map((variant) => variant.id);
    const prices = variantIds.map((variantId) => salePrices[variantId]);
    await rows(
      tx,
      sql`insert into deal_prices (deal_id, variant_id, price)
          select ${id}, * from unnest(${array(variantIds)}::uuid[], ${array(prices)}::int[])`,
    );
  },
});

export function goodsOfDeal(db: Db, dealId: string): Promise<DealGoods[]> {
  return rows(
    db,
    sql`select p.id, p.title, p.photos, to_json(array(
          select json_build_object('id', v.id, 'sku', v.sku, 'attributes', v.attributes, 'price', v.price, 'salePrice', sale.price)
          from variants v left join deal_prices sale on sale.variant_id = v.id and sale.deal_id = dp.deal_id
          where v.product_id = p.id order by v.seq)) as variants
        from deal_products dp join products p on p.id = dp.product_id where dp.deal_id = ${dealId} order by p.title`,
  );
}
