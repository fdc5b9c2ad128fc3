import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import type { Shop } from '../shop';

export const DIGITS = '0123456789';

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For long random tokens, which need no key. */
export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For phones and short codes, whose plain hashes could be reversed by trying them all. */
export function keyedHash(shop: Shop, value: string): string {
  return createHmac('sha256', shop.settings.SECRET).update(value).digest('base64url');
}
