import { Refusal, STAFF_ROLE_TITLES } from '@lukoshko/core';
import { changedFields, employeeForm, type Employee } from '@lukoshko/core/staff';
import { and, eq } from 'drizzle-orm';
import type { Shop } from '../../shop';
import { endSessionsOf } from '../auth/sessions';
import { recordEditor } from '../editors/records';
import { staff } from './tables';

type Details = Omit<Employee, 'id'>;

/** Only the `store` role is tied to a store. */
function rightsOf({ role, storeId, disabled }: Details): Pick<Employee, 'role' | 'storeId' | 'disabled'> {
  return { role, storeId: role === 'store' ? storeId : null, disabled };
}

async function mailInvitation(shop: Shop, { email, name, role }: Details, origin: string): Promise<void> {
  const text = [
    `${name}, здравствуйте!`,
    `Вас пригласили в бэк-офис «Лукошко». Ваша роль: ${STAFF_ROLE_TITLES[role].toLowerCase()}.`,
    `Откройте ${origin}/office и введите этот адрес почты. Пароль не нужен: код для входа придёт письмом.`,
  ].join('\n\n');
  await shop.mail.send({ to: email, subject: 'Приглашение в «Лукошко»', text }).catch(() => {
    // A mail server's error quotes the address, which the log must not hold.
    shop.log.warn('an invitation could not be mailed');
    throw new Refusal('mail_unavailable');
  });
}

export const employeeEditor = recordEditor({
  table: staff,
  form: employeeForm,
  searchIn: [staff.name, staff.email],
  order: [staff.disabled, staff.name],
  unique: ['email', 'email_taken'],
  audit: { action: 'staff_change', details: (employee) => rightsOf(employee) },
  prepare: async ({ form }) => rightsOf(form),
  async finish({ shop, tx, request, id, before, form }) {
    const admins = await tx.$count(staff, and(eq(staff.role, 'admin'), eq(staff.disabled, false)));
    if (admins === 0) throw new Refusal('last_admin');
    const changed = changedFields(before ?? {}, { ...rightsOf(form), email: form.email });
    // An open socket keeps the rights that it was opened with, so any change of them signs her out.
    if (Object.keys(changed).length > 0) await endSessionsOf(tx, { staffId: id });
    // Sent before the commit: if the letter can't go, the admin is told, and may simply try again.
    if (changed.email && !form.disabled)
      await mailInvitation(shop, form, request.headers.origin ?? `${request.protocol}://${request.host}`);
  },
});
