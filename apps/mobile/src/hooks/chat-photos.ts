import { REASON_MESSAGES } from '@lukoshko/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoQuery } from '@/api/modules/chat';
import { useApi, useServices } from '@/providers/services';
import type { TakenPhoto } from '@/services/photo-folder';
import { changeDraft } from '@/stores/outbox';
import { toast } from '@/stores/overlays';
import { useMyQuery } from './queries';

export const useChatPhoto = (photoUrl: string | null): UseQueryResult<string> =>
  useMyQuery(photoQuery(useApi(), photoUrl));

/** Puts a photo into a room's draft. */
export function useAttachPhoto(draftKey: string): (photo: TakenPhoto) => Promise<void> {
  const { photoFolder } = useServices();
  return async (photo) =>
    changeDraft(draftKey, { photo: { name: await photoFolder.keep(photo), ratio: photo.width / photo.height } });
}

/** The system's picker needs no permission. */
export function usePickPhoto(draftKey: string): () => Promise<void> {
  const attach = useAttachPhoto(draftKey);
  return async () => {
    try {
      const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
      if (photo) await attach(photo);
    } catch {
      toast(REASON_MESSAGES.not_a_picture, 'error');
    }
  };
}
