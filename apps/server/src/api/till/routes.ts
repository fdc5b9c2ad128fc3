import { spendCodeRoutes } from '@lukoshko/core';
import { tillRoutes } from '@lukoshko/core/staff';
import { and } from 'drizzle-orm';
import { newestFirst } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { readCard } from '../card/queries';
import { membersOfCard } from '../customers/lookup';
import { findReceipts, hasKey, receiptsMatching, scannedCardId, storeOf } from './queries';
import { commitReceipt, quoteSale } from './sell';
import { showSpendCode, textSpendCode } from './spend-codes';
import { receipts } from './tables';
import { returnReceipt } from './take-back';

const shopperEndpoints = serve(spendCodeRoutes, {
  createSpendCode: (shop, { caller }) => showSpendCode(shop, caller.id),
});

const tillEndpoints = serve(tillRoutes, {
  async getTillCard(shop, { params }) {
    const cardId = await scannedCardId(shop.db, params.number);
    const members = await membersOfCard(shop.db, cardId);
    return {
      ...(await readCard(shop, shop.db, cardId)),
      members: members.map(({ id, name, phone }) => ({ id, name, phoneEnd: phone.slice(-4) })),
    };
  },
  quoteReceipt: (shop, { caller, body }) => quoteSale(shop, caller, body),
  sendSpendCode: async (shop, { caller, body }) =>
    textSpendCode(shop, caller, await scannedCardId(shop.db, body.cardNumber), body.memberId),
  commitReceipt: (shop, { caller, body }) => commitReceipt(shop, caller, body),
  listReceipts({ db }, { caller, query }) {
    const ofTill = hasKey(receipts, { ...query, storeId: storeOf(caller, query.storeId) });
    const sought = query.q ? receiptsMatching(query.q) : undefined;
    return newestFirst(query, receipts.seq, (older, take) => findReceipts(db, and(ofTill, sought, older), take));
  },
  returnReceipt: (shop, { caller, params, body }) => returnReceipt(shop, caller, params.id, body),
});

export const tillDomain: Domain = { endpoints: [...shopperEndpoints, ...tillEndpoints] };
