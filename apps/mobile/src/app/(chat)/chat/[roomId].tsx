import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScreen } from '@/components/chat/RoomScreen';

export default function AnyChat(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <RoomScreen wanted={roomId} title="Чат" />;
}
