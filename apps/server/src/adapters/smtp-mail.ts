import { createTransport } from 'nodemailer';
import type { Services } from '../services';
import type { ReleaseSettings } from '../settings';

const TIMEOUT_MS = '5000';

export function smtpMail({ SMTP_URL, MAIL_FROM }: Pick<ReleaseSettings, 'SMTP_URL' | 'MAIL_FROM'>): Services['mail'] {
  return {
    async send(letter) {
      if (!SMTP_URL) throw new Error('SMTP_URL is not set');
      // Given an address, nodemailer reads its options from there alone.
      const url = new URL(SMTP_URL);
      for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
      }
      await createTransport(url.href).sendMail({ ...letter, from: MAIL_FROM });
    },
  };
}
