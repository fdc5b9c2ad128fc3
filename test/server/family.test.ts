import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { addProduct, addStore } from '../support/goods';
import { addFamily, bonusesOf, byId, cancel, expel, join, takeBack } from '../support/loyalty';
import { buy, deliver, line } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const toy = await addProduct(shop);
const enter = (shopper, code) => outcome(shopper.api.joinFamily({ body: { code } }));

async function expectRefusal(shopper, code, reason) {
  expect(await outcome(shopper.api.previewJoin({ body: { code } }))).toBe(reason);
  expect(await enter(shopper, code)).toBe(reason);
}

describe('joining', () => {
  test('check 6: both see one card with the combined balance, and her open order follows her', async () => {
    const owner = await addShopper(shop, { name: 'Анна', bonuses: 1000 });
    const joiner = await addShopper(shop, { name: 'Вера', bonuses: 900 });
    await buy(owner, [line(toy)]);
    const order = await buy(joiner, [line(toy, 2)], { bonusSpent: 600 });
    const body = await owner.api.createInvite();
    expect(await joiner.api.previewJoin({ body })).toEqual({
      ownerName: 'Анна',
      memberCount: 1,
      balance: 300,
      pending: 70,
    });

    expect(await joiner.api.joinFamily({ body })).toMatchObject({
      invite: null,
      members: [
        { name: 'Анна', role: 'owner' },
        { name: 'Вера', role: 'relative' },
      ],
    });
    expect(await joiner.api.getCard()).toEqual(await owner.api.getCard());
    expect(await bonusesOf(owner)).toEqual([1300, 120]);
    await cancel(joiner, order);
    expect(await bonusesOf(owner)).toEqual([1900, 50]);
    const told = await shop.sql("select body from notices where kind = 'family' and profile_id = $1", [owner.id]);
    expect(told).toEqual([{ body: expect.stringContaining('Вера') }]);
  });

  test('her pending bonuses keep their date, and her purchases join the sum', async () => {
    const [owner, joiner] = [await addShopper(shop), await addShopper(shop)];
    const order = await deliver(shop, await buy(joiner, [line(toy, 2)]));
    const cashier = await addEmployee(shop, 'store', { storeId: (await addStore(shop)).id });
    const cardNumber = (await joiner.api.getCard()).number;
    await cashier.api.commitReceipt({ body: { register: '1', shift: 1, number: 1, sum: 400_00, cardNumber } });
    await buy(owner, [line(toy)]);
    await shop.advance(13 * 24);
    expect((await join(joiner, owner)).purchases).toBe(2400_00);
    await shop.advance(24);
    expect(await bonusesOf(owner)).toEqual([120, 50]);
    await takeBack(shop, order, [line(toy)]);
    expect([(await owner.api.getFamily()).purchases, await bonusesOf(owner)]).toEqual([1400_00, [70, 50]]);
  });

  test('check 7: one code serves five people, and a seventh member is refused', async () => {
    const owner = await addShopper(shop);
    const { code } = await owner.api.createInvite();
    for (let size = 1; size < 6; size += 1) expect(await enter(await addShopper(shop), code)).toBe('ok');
    await expectRefusal(await addShopper(shop), code, 'family_full');
  });

  test('a preview and a join refuse for the same reasons', async () => {
    const [owner, member] = await addFamily(shop, {}, {});
    const [otherOwner, otherRelative] = await addFamily(shop, {}, {});
    const { code } = await owner.api.createInvite();
    await expectRefusal(member, '000000', 'invite_unknown');
    await expectRefusal(owner, code, 'already_member');
    await expectRefusal(member, code, 'already_member');
    await expectRefusal(otherOwner, code, 'owner_has_members');
    await expectRefusal(otherRelative, code, 'already_in_family');
    await expectRefusal(await addShopper(shop, { bonuses: -1 }), code, 'card_in_debt');
  });
});

describe('an invite', () => {
  test('lasts 48 hours', async () => {
    const owner = await addShopper(shop);
    const invite = await owner.api.createInvite();
    await shop.advance(47);
    expect((await owner.api.getFamily()).invite).toEqual(invite);
    await shop.advance(1);
    expect((await owner.api.getFamily()).invite).toBeNull();
    await expectRefusal(await addShopper(shop), invite.code, 'invite_expired');
  });

  test("is the owner's to make, and ends with a new code or a removal", async () => {
    const [owner, relative] = await addFamily(shop, {}, {});
    expect(await outcome(relative.api.createInvite())).toBe('forbidden');
    const [first, second] = [await owner.api.createInvite(), await owner.api.createInvite()];
    await expectRefusal(await addShopper(shop), first.code, 'invite_unknown');
    await expel(owner, relative);
    await expectRefusal(relative, second.code, 'invite_unknown');
  });

  test('avoids look-alike signs, and may be typed in any case on a Russian keyboard', async () => {
    const owner = await addShopper(shop);
    expect((await owner.api.createInvite()).code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
    await shop.sql("update families set invite_code = 'KAT7XC' where owner_id = $1", [owner.id]);
    expect(await enter(await addShopper(shop), ' кат-7хc ')).toBe('ok');
  });

  test("can't be guessed: ten misses stop even the right code for an hour", async () => {
    const [owner, guesser] = [await addShopper(shop), await addShopper(shop)];
    const { code } = await owner.api.createInvite();
    const guesses = Array.from({ length: 14 }, () => guesser.api.previewJoin({ body: { code: '000000' } }));
    expect(await tally(guesses)).toEqual({ invite_unknown: 10, too_many_attempts: 4 });
    expect(await enter(guesser, code)).toBe('too_many_attempts');
    await shop.advance(1);
    expect(await enter(guesser, code)).toBe('ok');
  });
});

describe('parting', () => {
  test.each(['is removed', 'leaves'])(
    'a relative who %s gets an empty card, and her order stays behind',
    async (how) => {
      const [owner, relative] = await addFamily(shop, { bonuses: 100 }, { bonuses: 200 });
      const order = await buy(relative, [line(toy)], { bonusSpent: 300 });
      await expel(how === 'leaves' ? relative : owner, relative);
      expect((await relative.api.getCard()).number).not.toBe((await owner.api.getCard()).number);
      await cancel(relative, order);
      expect([await bonusesOf(owner), await bonusesOf(relative)]).toEqual([
        [300, 0],
        [0, 0],
      ]);
    },
  );

  test('only the owner removes others, and she herself stays', async () => {
    const [owner, first, second] = await addFamily(shop, {}, {}, {});
    expect(await outcome(expel(first, second))).toBe('forbidden');
    expect(await outcome(expel(first, owner))).toBe('forbidden');
    expect(await outcome(expel(owner, owner))).toBe('owner_cannot_leave');
    expect(await outcome(expel(await addShopper(shop), first))).toBe('not_found');
    await second.api.deleteMe();
    expect(await outcome(expel(owner, second))).toBe('not_found');
  });
});

describe('what members see', () => {
  test("the statement names who earned and spent, but not a relative's order", async () => {
    const [owner, relative] = await addFamily(shop, { bonuses: 100 }, { name: 'Вера' });
    const order = await buy(relative, [line(toy)], { bonusSpent: 100 });
    const latest = async ({ api }) => (await api.getCardHistory({ query: { limit: 2 } })).items;
    expect(await latest(owner)).toMatchObject([
      { kind: 'order_earn', amount: 45, pending: true, memberName: 'Вера', orderId: null, orderNumber: null },
      { kind: 'order_spend', amount: -100, pending: false, memberName: 'Вера', orderId: null },
    ]);
    expect((await latest(relative))[0]).toMatchObject({ mine: true, orderId: order.id });
    expect(await outcome(owner.api.getOrder(byId(order)))).toBe('not_found');
  });

  test('children follow their creator, who alone edits them and reads their notes', async () => {
    const [owner, mother] = [await addShopper(shop), await addShopper(shop)];
    const body = { name: 'Миша', birthDate: shop.today(), clothingSize: '56', healthNotes: 'Аллергия' };
    const child = await mother.api.addChild({ body });
    const childrenOf = async ({ api }) => (await api.listChildren({ query: {} })).items;
    await join(mother, owner);
    expect(await childrenOf(owner)).toMatchObject([{ name: 'Миша', ageMonths: 0, clothingSize: '56' }]);
    expect((await childrenOf(owner))[0]).not.toHaveProperty('healthNotes');
    expect(await outcome(owner.api.updateChild({ ...byId(child), body: { name: 'Коля' } }))).toBe('forbidden');
    await expel(mother, mother);
    expect([await childrenOf(owner), await childrenOf(mother)]).toMatchObject([[], [body]]);
  });
});
