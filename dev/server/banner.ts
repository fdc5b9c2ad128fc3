import { STAFF_ROLES } from '@lukoshko/core';
import { SHOPPER_LOGINS } from '../demo/logins';
import { testEmail } from './staff';

const row = (label: string, value: string): string => `  ${label.padEnd(14)}${value}`;

/** Prints where things are and, if the demo shop is there, who can sign in. */
export function printBanner(addresses: Record<string, string>, hasDemo: boolean): void {
  const logins = [
    'Test logins (codes are random: read them on the dev page)',
    ...Object.values(SHOPPER_LOGINS).map(({ phone, name, about }) => row(phone, `${name}: ${about}`)),
    row('Office', STAFF_ROLES.map(testEmail).join(', ')),
  ];
  const lines = [
    '',
    'Lukoshko is running',
    ...Object.entries(addresses).map(([label, address]) => row(label, address)),
    '',
    ...(hasDemo
      ? logins
      : ['This database has no demo shop. Sign in with any phone, and read the code on the dev page.']),
    '',
  ];
  console.log(lines.join('\n'));
}
