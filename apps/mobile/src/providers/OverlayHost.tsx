import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/overlays/ConfirmSheet';
import { SignInSheet } from '@/components/overlays/SignInSheet';
import { SuccessDialog } from '@/components/overlays/SuccessDialog';
import { TopToast } from '@/components/overlays/TopToast';

/** Draws what stores/overlays.ts is asked for, above every screen. */
export function OverlayHost(): ReactNode {
  return (
    <>
      <ConfirmSheet />
      <SignInSheet />
      <SuccessDialog />
      <TopToast />
    </>
  );
}
