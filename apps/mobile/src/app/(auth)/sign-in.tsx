import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CodeStep } from '@/components/auth/CodeStep';
import { FirstChildStep } from '@/components/auth/FirstChildStep';
import { NameStep } from '@/components/auth/NameStep';
import { PhoneStep } from '@/components/auth/PhoneStep';
import { Header, Screen, SIGN_IN_OFFLINE_TEXT } from '@/components/common';
import { useAndroidBackButton } from '@/hooks/back-button';
import { goBack } from '@/hooks/navigation';
import type { SentCode } from '@/hooks/session';
import { useOverlays } from '@/stores/overlays';
import { useSession } from '@/stores/session';

const STEPS = ['phone', 'code', 'name', 'child'] as const;

/** Runs however the screen was left: by a button of ours, Android's Back or a swipe. */
function resume(): void {
  const { afterSignIn } = useOverlays.getState();
  useOverlays.setState({ afterSignIn: null });
  if (useSession.getState().profileId) afterSignIn?.();
}

export default function SignIn(): ReactNode {
  const [step, setStep] = useState<(typeof STEPS)[number]>('phone');
  const [sent, setSent] = useState<SentCode>();
  useEffect(() => resume, []);
  const onBack = step === 'code' ? (): void => setStep('phone') : goBack;
  useAndroidBackButton(step === 'code', onBack);
  const onSent = (code: SentCode): void => {
    setSent(code);
    setStep('code');
  };
  const header = (
    <>
      <Header title="Вход" onBack={onBack} />
      <View aria-hidden className="h-1 bg-neutral-tint">
        <View
          className="h-1 rounded-r-full bg-primary-fill"
          style={{ width: `${(100 * (STEPS.indexOf(step) + 1)) / STEPS.length}%` }}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} offlineText={SIGN_IN_OFFLINE_TEXT}>
      {step === 'phone' && <PhoneStep known={sent?.phone} onSent={onSent} />}
      {step === 'code' && sent && (
        <CodeStep sent={sent} onSent={onSent} onSignedIn={({ name }) => (name ? goBack() : setStep('name'))} />
      )}
      {step === 'name' && <NameStep onDone={() => setStep('child')} />}
      {step === 'child' && <FirstChildStep onDone={goBack} />}
    </Screen>
  );
}
