import type { Services } from '../services';
import type { ReleaseSettings } from '../settings';

// Patient, because giving up on a gateway that is merely slow would send a queued message twice.
const TIMEOUT_MS = 45_000;

type GatewaySettings = Pick<
  ReleaseSettings,
  'SMS_GATEWAY_URL' | 'SMS_GATEWAY_HEADERS' | 'SMS_GATEWAY_BODY' | 'SMS_GATEWAY_SUCCESS'
>;

const insideJsonString = (value: string): string => JSON.stringify(value).slice(1, -1);

/** Posts to any HTTP gateway, filling `{phone}` and `{text}` into its address and body. */
export function smsGateway(settings: GatewaySettings): Services['sms'] {
  const headers = new Headers(settings.SMS_GATEWAY_HEADERS);
  const isJson = /^\s*[[{]/.test(settings.SMS_GATEWAY_BODY);
  if (!headers.has('content-type'))
    headers.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded');
  return {
    async send(phone, text, signal = AbortSignal.timeout(TIMEOUT_MS)) {
      const fill = (template: string, escape: (value: string) => string): string =>
        template.replace(/\{(phone|text)\}/g, (_, field: 'phone' | 'text') => escape({ phone, text }[field]));
      const response = await fetch(fill(settings.SMS_GATEWAY_URL, encodeURIComponent), {
        method: 'POST',
        headers,
        body: fill(settings.SMS_GATEWAY_BODY, isJson ? insideJsonString : encodeURIComponent),
        redirect: 'error',
        signal,
      });
      const answer = await response.text();
      if (!response.ok || !answer.includes(settings.SMS_GATEWAY_SUCCESS)) {
        throw new Error(`The SMS gateway refused a message (HTTP ${response.status})`);
      }
    },
  };
}
