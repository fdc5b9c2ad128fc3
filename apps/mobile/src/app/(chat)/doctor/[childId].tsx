import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScreen } from '@/components/chat/RoomScreen';

export default function DoctorChat(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <RoomScreen wanted={{ kind: 'doctor', childId }} title="Педиатр" />;
}
