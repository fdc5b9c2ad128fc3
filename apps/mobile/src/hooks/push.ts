import { usePathname } from 'expo-router';
import { openLink } from './navigation';
import { useEffect } from 'react';
import { useServices } from '@/providers/services';
import { toast } from '@/stores/overlays';
import { useMe } from './profile';
import { addressOf, roomPath, useRooms } from './rooms';

/** Ties the PushService to the signed-in person and her settings, and acts on what it raises. */
export function usePush(profileId: string | null): void {
  const { push, crashReports } = useServices();
  const { pushOrders: orders, pushPromo: promo } = useMe().data ?? {};
  const pathname = usePathname();
  const openRoomId = useRooms().data?.find((room) => roomPath(addressOf(room)) === pathname)?.id;

  useEffect(() => {
    (profileId ? push.register() : push.unregister()).catch(crashReports.report);
  }, [push, crashReports, profileId]);

  useEffect(() => {
    if (orders !== undefined && promo !== undefined) push.setPrefs({ orders, promo });
  }, [push, orders, promo]);

  useEffect(() => {
    if (!profileId) return;
    return push.onReceive(({ title, body, link }, how) => {
      // The screen that she is looking at shows the news itself.
      if (link === pathname || link === `/chat/${openRoomId}`) return;
      if (how === 'tapped') openLink(link);
      else toast(`${title}\n${body}`);
    });
  }, [push, profileId, pathname, openRoomId]);
}
