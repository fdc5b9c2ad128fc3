import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CodeStep } from '@/components/auth/CodeStep';
import { FirstChildStep } from '@/components/auth/FirstChildStep';
import { NameStep } from '@/components/auth/NameStep';
import { PhoneStep } from '@/components/auth/PhoneStep';
import { Header, Screen } from '@/components/common';
import { goBack } from '@/hooks/navigation';
import type { SentCode } from '@/hooks/session';
import { useOverlays } from '@/stores/overlays';

const STEPS = ['phone', 'code', 'name', 'child'] as const;

function finish(): void {
  const { afterSignIn } = useOverlays.getState();
  useOverlays.setState({ afterSignIn: null });
  goBack();
  afterSignIn?.();
}

export default function SignIn(): ReactNode {
  const [step, setStep] = useState<(typeof STEPS)[number]>('phone');
  const [sent, setSent] = useState<SentCode>();
  const onBack = { phone: goBack, code: () => setStep('phone'), name: finish, child: finish }[step];
  const onSent = (code: SentCode): void => {
    setSent(code);
    setStep('code');
  };
  return (
    <Screen header={<Header title="Вход" onBack={onBack} />} offlineText="Нет сети. Для входа нужен интернет.">
      <View aria-hidden className="h-1 bg-neutral-tint">
        <View
          className="h-1 rounded-r-full bg-primary-fill"
          style={{ width: `${(100 * (STEPS.indexOf(step) + 1)) / STEPS.length}%` }}
        />
      </View>
      {step === 'phone' && <PhoneStep known={sent?.phone} onSent={onSent} />}
      {step === 'code' && sent && (
        <CodeStep sent={sent} onSent={onSent} onSignedIn={({ name }) => (name ? finish() : setStep('name'))} />
      )}
      {step === 'name' && <NameStep onDone={() => setStep('child')} />}
      {step === 'child' && <FirstChildStep onDone={finish} />}
    </Screen>
  );
}
