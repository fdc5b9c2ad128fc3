import type { IconName } from '@lukoshko/core';
import { create } from 'zustand';
import { feelOutcome } from '@/utils/haptics';

export interface Confirmation {
  title: string;
  text: string;
  /** The label of the button that goes ahead. */
  action: string;
  onConfirm(): void;
}

export interface SignInRequest {
  why: string;
  /** What the guest was doing, to carry on with afterwards. */
  resume?(): void;
}

interface Overlays {
  toast: { text: string; kind: 'success' | 'error' } | null;
  confirmation: Confirmation | null;
  success: { icon: IconName; title: string; text: string } | null;
  signInRequest: SignInRequest | null;
  afterSignIn: (() => void) | null;
}

export const useOverlays = create<Overlays>(() => ({
  toast: null,
  confirmation: null,
  success: null,
  signInRequest: null,
  afterSignIn: null,
}));

export function toast(text: string, kind: 'success' | 'error' = 'success'): void {
  feelOutcome(kind);
  useOverlays.setState({ toast: { text, kind } });
}

/** Asks before something that can't be undone. */
export function askToConfirm(confirmation: Confirmation): void {
  useOverlays.setState({ confirmation });
}

export function celebrate(success: NonNullable<Overlays['success']>): void {
  feelOutcome('success');
  useOverlays.setState({ success });
}

export function askToSignIn(signInRequest: SignInRequest): void {
  useOverlays.setState({ signInRequest });
}
