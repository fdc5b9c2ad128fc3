import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common';
import { JoinForm } from '@/components/family/JoinForm';

export default function Join(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen
      title="Вступить в семью"
      guest={{ icon: 'family', text: 'Вас зовут копить бонусы на одной карте. Войдите, и мы продолжим.' }}
    >
      <JoinForm key={code} code={code} />
    </Screen>
  );
}
