import { chatReasons } from './chat';
import { deskReasons } from './desk';
import { editorReasons } from './editors';
import { familyReasons } from './family';
import { generalReasons } from './general';
import { importReasons } from './imports';
import { shoppingReasons } from './shopping';

/** The closed set of reasons for which a request can fail, each with what the user is told. */
export const REASON_MESSAGES = {
  ...generalReasons,
  ...shoppingReasons,
  ...familyReasons,
  ...chatReasons,
  ...deskReasons,
  ...editorReasons,
  ...importReasons,
};

export type Reason = keyof typeof REASON_MESSAGES;

const STATUSES: Partial<Record<Reason, number>> = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  too_many_attempts: 429,
  otp_too_soon: 429,
  internal_error: 500,
  offline: 503,
  unavailable: 503,
  sms_unavailable: 503,
  mail_unavailable: 503,
};

/** Thrown by the server to refuse a request, and by the client when a request has failed. */
export class Refusal extends Error {
  readonly reason: Reason;
  readonly status: number;
  readonly details: unknown;

  /** `message` replaces the reason's usual one where a figure or a name makes it clearer. */
  constructor(reason: Reason, { details, message }: { details?: unknown; message?: string } = {}) {
    super(message ?? REASON_MESSAGES[reason]);
    this.name = 'Refusal';
    this.reason = reason;
    this.status = STATUSES[reason] ?? 422;
    this.details = details;
  }
}

export function isRefusal(error: unknown, ...reasons: Reason[]): error is Refusal {
  return error instanceof Refusal && (reasons.length === 0 || reasons.includes(error.reason));
}

/** True when the server gave no verdict, so that the same request may be sent again. */
export function isOutage(error: unknown): boolean {
  return error instanceof Refusal && error.status >= 500;
}

/** What to tell the user about any error. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal ? error.message : REASON_MESSAGES.internal_error;
}
