import { STAFF_ROLES } from '@lukoshko/core';
import { SHOPPER_LOGINS } from '../demo/logins';
import { testEmail } from './staff';
import type { Started } from './start';

const row = ([label, value]: [string, string]): string => `  ${label.padEnd(13)}${value}`;

/** Prints where things are and, if the demo shop is there, who can sign in. */
export function printBanner({ url, hasDemo, onNetwork }: Started, addresses: Record<string, string> = {}): void {
  const places = Object.entries({ ...addresses, 'Dev page': `${url}/dev (SMS, mail, the clock)`, API: url });
  const logins = [
    'Test logins (codes are random: read them on the dev page)',
    ...Object.entries(SHOPPER_LOGINS).map(([who, { phone, name }]) => row([phone, ` ${name}, the ${who}`])),
    ...STAFF_ROLES.map((role) => `  ${testEmail(role)}`),
  ];
  const paragraphs = [
    ['Lukoshko is running', ...places.map(row)],
    hasDemo ? logins : ['This database has no demo shop. Sign in with any phone, and read the code on the dev page.'],
  ];
  if (onNetwork) paragraphs.push(['Anyone on this network can read the codes and sign in as anyone.']);
  console.log(`\n${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`);
}
