import type { Page, Tile } from '@lukoshko/core';
import { useMutation } from '@tanstack/react-query';
import { favouriteIdsQuery, favouritesQuery, markFavourite } from '@/api/modules/favourites';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyPages, useMyQuery } from './queries';
import { whenSignedIn } from './session';

export const useFavourites = (): Paged<Page<Tile>> => useMyPages(favouritesQuery(useApi()));

export function useFavourite(id: string): { favourite: boolean; toggle(): void } {
  const api = useApi();
  const favourite = useMyQuery(favouriteIdsQuery(api)).data?.includes(id) ?? false;
  const { mutate } = useMutation(markFavourite(api));
  return {
    favourite,
    toggle: () =>
      whenSignedIn('Сохраним товар в избранном, чтобы он не потерялся.', () => mutate({ id, favourite: !favourite })),
  };
}
