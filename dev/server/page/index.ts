import {
  formatMoney,
  formatPhone,
  iconSvg,
  palette,
  STAFF_ROLE_TITLES,
  STAFF_ROLES,
  type IconName,
} from '@lukoshko/core';
import { profiles } from '@lukoshko/server/api/profile/tables';
import { promoCodes } from '@lukoshko/server/api/promo/tables';
import { staff } from '@lukoshko/server/api/team/tables';
import type { Server } from '@lukoshko/server/server';
import type { Shop } from '@lukoshko/server/shop';
import { desc, inArray } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import { SHOPPER_LOGINS } from '../../demo/logins';
import { testEmail } from '../staff';
import type { Outbox } from '../stand-ins';

const SHOWN = 20;

/** A line of one of the page's lists. `value` is shown on a button that copies it. */
interface Line {
  title: string;
  note: string;
  value?: string;
}

const codeIn = (text: string): string | undefined => text.match(/^\D*(\d{6})(?!\d)/)?.[1];

function promoLine({ code, kind, value, minSubtotal, validTo }: typeof promoCodes.$inferSelect, today: string): Line {
  const lastDay = new Date(validTo).toLocaleDateString('ru', { dateStyle: 'long', timeZone: 'UTC' });
  const discount = `−${kind === 'percent' ? `${value}%` : formatMoney(value)}`;
  return {
    title: minSubtotal > 0 ? `${discount} от ${formatMoney(minSubtotal)}` : discount,
    note: `${validTo < today ? 'Истёк' : 'До'} ${lastDay}`,
    value: code,
  };
}

async function lists({ db, today }: Shop, outbox: Outbox): Promise<Record<string, Line[]>> {
  const logins = Object.values(SHOPPER_LOGINS);
  const phones = logins.map(({ phone }) => phone);
  const shoppers = await db.select().from(profiles).where(inArray(profiles.phone, phones));
  const employees = await db
    .select()
    .from(staff)
    .where(inArray(staff.email, STAFF_ROLES.map(testEmail)))
    .orderBy(staff.email);
  const promos = await db.select().from(promoCodes).orderBy(desc(promoCodes.validTo), promoCodes.code).limit(SHOWN);
  return {
    texts: outbox.texts
      .slice(0, SHOWN)
      .map(({ phone, text }) => ({ title: formatPhone(phone), note: text, value: codeIn(text) })),
    letters: outbox.letters
      .slice(0, SHOWN)
      .map(({ to, subject, text }) => ({ title: to, note: `${subject}\n${text}`, value: codeIn(text) })),
    shoppers: logins
      .filter((login) => shoppers.some(({ phone }) => phone === login.phone))
      .map(({ name, about, phone }) => ({ title: name, note: about, value: formatPhone(phone) })),
    staff: employees.map(({ name, role, email }) => ({ title: name, note: STAFF_ROLE_TITLES[role], value: email })),
    promos: promos.map((promo) => promoLine(promo, today())),
  };
}

const colourVariables = Object.entries(palette)
  .flatMap(([name, colour]) =>
    typeof colour === 'string'
      ? `--${name}:${colour}`
      : Object.entries(colour).map(([shade, value]) => `--${name}-${shade}:${value}`),
  )
  .join(';');

const read = (name: string): Promise<string> => readFile(new URL(name, import.meta.url), 'utf8');

export function addDevPage({ http, shop }: Server, outbox: Outbox): void {
  const hidden = { schema: { hide: true } };
  const serve = (url: string, type: string, content: () => Promise<string>): void =>
    void http.get(url, hidden, async (_, reply) => reply.type(`${type}; charset=utf-8`).send(await content()));

  serve('/dev', 'text/html', async () =>
    (await read('page.html')).replace(
      /\{(\w+)\}/g,
      (_, icon: IconName) => `<span class="icon" aria-hidden="true">${iconSvg(icon)}</span>`,
    ),
  );
  serve('/dev/page.css', 'text/css', async () => `:root{${colourVariables}}\n${await read('page.css')}`);
  serve('/dev/page.js', 'text/javascript', () => read('page.js'));
  serve('/dev/logo.svg', 'image/svg+xml', async () => iconSvg('logo'));
  http.get('/dev/page.json', hidden, async () => ({
    now: shop.clock
      .now()
      .toLocaleString('ru', { dateStyle: 'long', timeStyle: 'short', timeZone: shop.settings.SHOP_TIME_ZONE }),
    lists: await lists(shop, outbox),
  }));
}
