import type { ReactNode } from 'react';
import { RoomScreen } from '@/components/chat/RoomScreen';

export default function SupportChat(): ReactNode {
  return <RoomScreen wanted={{ kind: 'support' }} title="Поддержка" />;
}
