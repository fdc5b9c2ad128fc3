import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Viewfinder } from '@/components/chat/Viewfinder';
import { Screen } from '@/components/common';
import { useAttachPhoto } from '@/hooks/chat-photos';
import { goBack } from '@/hooks/navigation';

export default function ChatCamera(): ReactNode {
  const attach = useAttachPhoto(useLocalSearchParams<{ draft: string }>().draft);
  return (
    <Screen
      title="Камера"
      guest={{ icon: 'chats', text: 'Войдите, чтобы отправить фото в чат.' }}
      offlineText="Нет сети. Снимок отправим позже."
    >
      <Viewfinder onTaken={(photo) => attach(photo).then(goBack)} />
    </Screen>
  );
}
