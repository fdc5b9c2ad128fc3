import { PHOTO_PATH } from '@lukoshko/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ZoomablePhoto } from '@/components/chat/ZoomablePhoto';
import { Loaded, PanelSkeleton, Screen } from '@/components/common';
import { useChatPhoto } from '@/hooks/chat-photos';

export default function WholePhoto(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <Screen title="Фото" guest={{ icon: 'chats', text: 'Это фото видно только участникам чата.' }}>
      <Loaded query={useChatPhoto(PHOTO_PATH + photoId)} skeleton={<PanelSkeleton />}>
        {(uri) => <ZoomablePhoto uri={uri} />}
      </Loaded>
    </Screen>
  );
}
