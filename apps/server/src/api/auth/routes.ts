import { authRoutes, Refusal } from '@lukoshko/core';
import { staffAuthRoutes } from '@lukoshko/core/staff';
import { and, eq } from 'drizzle-orm';
import { transaction, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { serve, type Domain } from '../../http/domain';
import { findOrCreateProfile } from '../profile/service';
import { staff } from '../team/tables';
import { checkCode, sendCode } from './codes';
import { endSession, openSession, refreshSession, sweepExpired } from './sessions';

const shopperEndpoints = serve(authRoutes, {
  requestCode: (shop, { body: { phone }, request }) =>
    sendCode(shop, {
      subject: `phone:${phone}`,
      ip: request.ip,
      failure: 'sms_unavailable',
      deliver: (code, deadline) =>
        shop.sms.send(phone, `${code} — код для входа в «Лукошко». Никому его не сообщайте.`, deadline),
    }),
  async verifyCode(shop, { body: { phone, code } }) {
    const spendCode = await checkCode(shop, `phone:${phone}`, code);
    return transaction(shop.db, async (tx) => {
      await spendCode(tx);
      const { profile, isNew } = await findOrCreateProfile(shop, tx, phone);
      return { ...(await openSession(shop, tx, { profileId: profile.id })), profile, isNew };
    });
  },
  refreshSession: (shop, { body }) => refreshSession(shop, body.refreshToken, body.retryKey),
  endSession: (shop, { body }) => endSession(shop.db, body.refreshToken),
});

async function activeEmployee(db: Db, email: string): Promise<typeof staff.$inferSelect | undefined> {
  const [employee] = await db
    .select()
    .from(staff)
    .where(and(eq(staff.email, email), eq(staff.disabled, false)));
  return employee;
}

const staffEndpoints = serve(staffAuthRoutes, {
  requestStaffCode: (shop, { body: { email }, request }) =>
    sendCode(shop, {
      subject: `email:${email}`,
      ip: request.ip,
      failure: 'mail_unavailable',
      async deliver(code) {
        if (!(await activeEmployee(shop.db, email))) return;
        const text = `${code} — ваш код для входа в бэк-офис «Лукошко». Он действует пять минут.`;
        await shop.mail.send({ to: email, subject: 'Код для входа в «Лукошко»', text });
      },
    }),
  async verifyStaffCode(shop, { body: { email, code } }) {
    const spendCode = await checkCode(shop, `email:${email}`, code);
    return transaction(shop.db, async (tx) => {
      await spendCode(tx);
      const employee = await activeEmployee(tx, email);
      if (!employee) throw new Refusal('otp_wrong');
      return { ...(await openSession(shop, tx, { staffId: employee.id })), employee };
    });
  },
  getStaffMe: async (shop, { caller }) => found(await shop.db.select().from(staff).where(eq(staff.id, caller.id))),
});

export const authDomain: Domain = { endpoints: [...shopperEndpoints, ...staffEndpoints], chores: [sweepExpired] };
