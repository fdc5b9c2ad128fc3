import { isEan13, MINUTE } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper, lastCode, newPhone } from '../support/people';
import { clientFor, openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

async function requestCode(phone = newPhone()) {
  await shop.guest.requestCode({ body: { phone } });
  const code = lastCode(shop, phone);
  return { phone, code, wrong: code === '000000' ? '111111' : '000000' };
}
const verify = (phone, code) => shop.guest.verifyCode({ body: { phone, code } });
const refresh = (refreshToken) => shop.guest.refreshSession({ body: { refreshToken } });

describe('signing in', () => {
  test('the first time creates a profile and an empty card', async () => {
    const { phone, code } = await requestCode();
    const first = await verify(phone, code);
    expect(first).toMatchObject({ isNew: true, profile: { phone, name: '', pushOrders: true, pushPromo: false } });
    const card = await clientFor(shop.url, first).api.getCard();
    expect(card).toMatchObject({ number: expect.stringMatching(/^299/), balance: 0, pending: 0 });
    expect(isEan13(card.number)).toBe(true);
  });

  test('every spelling of a number is one person', async () => {
    const ids = new Set();
    for (const typed of ['+7 900 123-45-67', '8 (900) 1234567', '9001234567']) {
      await shop.guest.requestCode({ body: { phone: typed } });
      ids.add((await verify(typed, lastCode(shop, '+79001234567'))).profile.id);
    }
    expect(ids.size).toBe(1);
  });

  test('a code is stored hashed and works once, even in a race', async () => {
    const { phone, code } = await requestCode();
    const stored = JSON.stringify(await shop.sql('select * from one_time_codes'));
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(phone.slice(2));
    expect(await tally([verify(phone, code), verify(phone, code), verify(phone, code)])).toEqual({
      ok: 1,
      otp_expired: 2,
    });
  });

  test('a code expires after five minutes', async () => {
    const { phone, code } = await requestCode();
    shop.clock.advance(5 * MINUTE);
    expect(await outcome(verify(phone, code))).toBe('otp_expired');
  });

  test('five wrong tries end a code, and fresh codes bring no endless tries', async () => {
    const { phone, code, wrong } = await requestCode();
    expect(await tally(Array.from({ length: 8 }, () => verify(phone, wrong)))).toEqual({
      otp_wrong: 5,
      too_many_attempts: 3,
    });
    expect(await outcome(verify(phone, code))).toBe('too_many_attempts');
    const second = await requestCode(phone);
    await tally(Array.from({ length: 5 }, () => verify(phone, second.wrong)));
    expect(await outcome(verify(phone, (await requestCode(phone)).code))).toBe('too_many_attempts');
    await shop.advance(1);
    expect(await outcome(verify(phone, (await requestCode(phone)).code))).toBe('ok');
  });

  test('resending is limited by the minute and by the hour', async () => {
    const strict = await openShop({ CODE_RESEND_SECONDS: 60, CODES_PER_HOUR: 2 });
    const ask = () => outcome(strict.guest.requestCode({ body: { phone: '9001112233' } }));
    const outcomes = [await ask(), await ask()];
    for (const minutes of [1, 1, 60]) {
      strict.clock.advance(minutes * MINUTE);
      outcomes.push(await ask());
    }
    await strict.close();
    expect(outcomes).toEqual(['ok', 'otp_too_soon', 'ok', 'too_many_requests', 'ok']);
  });

  test('staff get a code by mail, and a stranger gets the same answer but no letter', async () => {
    const { email, id } = await addEmployee(shop, 'manager');
    const answer = await shop.guest.requestStaffCode({ body: { email: ` ${email.toUpperCase()} ` } });
    expect(await shop.guest.requestStaffCode({ body: { email: 'stranger@lukoshko.test' } })).toEqual(answer);
    expect(shop.outbox.letters.map(({ to }) => to)).toEqual([email]);
    const code = shop.outbox.letters[0].text.match(/\d+/)[0];
    expect((await shop.guest.verifyStaffCode({ body: { email, code } })).employee.id).toBe(id);
  });
});

describe('sessions', () => {
  test('a refresh token rotates, with a short grace for a lost reply', async () => {
    const { tokens } = await addShopper(shop);
    const next = await refresh(tokens.refreshToken);
    expect(next.refreshToken).not.toBe(tokens.refreshToken);
    expect((await refresh(tokens.refreshToken)).refreshToken).toBe(next.refreshToken);
    shop.clock.advance(11 * MINUTE);
    expect(await outcome(refresh(tokens.refreshToken))).toBe('unauthorized');
    expect(await outcome(refresh(next.refreshToken))).toBe('ok');
  });

  async function refreshAndPassGracePeriod() {
    const { tokens } = await addShopper(shop);
    const body = { refreshToken: tokens.refreshToken, retryKey: randomUUID() };
    const rotatedTokens = await shop.guest.refreshSession({ body });
    shop.clock.advance(11 * MINUTE);
    return { body, rotatedTokens };
  }

  test('after the grace period, a retry with the same retryKey returns the same refresh token', async () => {
    const { body, rotatedTokens } = await refreshAndPassGracePeriod();
    expect((await shop.guest.refreshSession({ body })).refreshToken).toBe(rotatedTokens.refreshToken);
  });

  test.each([
    ['another', randomUUID()],
    ['no', undefined],
  ])('after the grace period, a retry with %s retryKey is refused', async (_, retryKey) => {
    const { body } = await refreshAndPassGracePeriod();
    expect(await outcome(shop.guest.refreshSession({ body: { ...body, retryKey } }))).toBe('unauthorized');
  });

  test('a retryKey expires with the next rotation', async () => {
    const { body, rotatedTokens } = await refreshAndPassGracePeriod();
    await refresh(rotatedTokens.refreshToken);
    expect(await outcome(shop.guest.refreshSession({ body }))).toBe('unauthorized');
  });

  test('signing out ends both tokens', async () => {
    const { tokens, api } = await addShopper(shop);
    await shop.guest.endSession({ body: tokens });
    expect(await outcome(api.getMe())).toBe('unauthorized');
  });
});
