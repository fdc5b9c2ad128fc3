import type { LiveSocket, ShopApi } from '@lukoshko/client';
import type { Notice } from '@lukoshko/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { PushHandler, PushPrefs, PushService } from '../src/services/push';

const TASK = 'check-inbox';
const CHANNEL = 'notices';
const KEY = 'push';
/** The least that Android allows. Both systems take it as a hint. */
const BACKGROUND_MINUTES = 15;
const MOST_AT_ONCE = 10;

/** Kept in storage, because the background task runs with the app closed. */
interface Memory {
  /** The newest notice that has been dealt with. Unset until the inbox is first read. */
  lastSeq?: number;
  prefs?: PushPrefs;
}

const recall = async (): Promise<Memory> => JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Memory;
const remember = (change: Memory): Promise<void> => AsyncStorage.mergeItem(KEY, JSON.stringify(change));

function isWanted({ kind }: Notice, prefs: PushPrefs | undefined): boolean {
  return !(kind === 'order' && prefs?.orders === false) && !(kind === 'promo' && prefs?.promo === false);
}

async function showInTray({ id, title, body, link }: Notice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

async function askPermission(): Promise<void> {
  // Android asks only once there is a channel.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Уведомления',
      importance: Notifications.AndroidImportance.HIGH,
    });
  // Not by `status`, which Android reports as denied before anyone has been asked.
  if ((await Notifications.getPermissionsAsync()).canAskAgain) await Notifications.requestPermissionsAsync();
}

/**
 * Push with no vendor: it reads our inbox when the socket hints at news, and whenever the system runs its background
 * task. Call it at the top level of the entry, which is all that runs when the system wakes a closed app.
 */
export function inboxPush(api: Pick<ShopApi, 'listNotices'>, socket: Pick<LiveSocket, 'subscribe'>): PushService {
  const handlers = new Set<PushHandler>();
  let queue = Promise.resolve(true);

  /** One at a time, so that no notice is raised twice or after a sign-out. It resolves with whether the step worked. */
  function enqueue(step: () => Promise<void>): Promise<boolean> {
    queue = queue.then(step).then(
      () => true,
      () => false,
    );
    return queue;
  }

  async function checkInbox(): Promise<void> {
    const { items } = await api.listNotices({ query: { limit: MOST_AT_ONCE } });
    const newest = items[0]?.seq ?? 0;
    // What was there before she signed in on this phone isn't news.
    const { lastSeq = newest, prefs } = await recall();
    for (const notice of items.filter((item) => item.seq > lastSeq && !item.read && isWanted(item, prefs)).reverse()) {
      if (AppState.currentState === 'active') handlers.forEach((handler) => handler(notice, 'arrived'));
      else await showInTray(notice);
    }
    await remember({ lastSeq: Math.max(lastSeq, newest) });
  }

  TaskManager.defineTask(TASK, async () =>
    (await enqueue(checkInbox))
      ? BackgroundTask.BackgroundTaskResult.Success
      : BackgroundTask.BackgroundTaskResult.Failed,
  );
  socket.subscribe(({ type }) => (type === 'notice' || type === 'open') && void enqueue(checkInbox));

  return {
    async register() {
      await enqueue(() => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: BACKGROUND_MINUTES }));
      await Promise.all([enqueue(checkInbox), askPermission()]);
    },
    async unregister() {
      await enqueue(async () => {
        await AsyncStorage.removeItem(KEY);
        await Notifications.dismissAllNotificationsAsync();
        await BackgroundTask.unregisterTaskAsync(TASK);
      });
    },
    onReceive(handler) {
      function tapped(response: Notifications.NotificationResponse | null): void {
        const { title, body, data } = response?.notification.request.content ?? {};
        if (typeof data?.link !== 'string') return;
        Notifications.clearLastNotificationResponse();
        handler({ title: title ?? '', body: body ?? '', link: data.link }, 'tapped');
      }
      handlers.add(handler);
      const taps = Notifications.addNotificationResponseReceivedListener(tapped);
      // The tap that started the app came before anyone was listening.
      tapped(Notifications.getLastNotificationResponse());
      return () => {
        handlers.delete(handler);
        taps.remove();
      };
    },
    setPrefs: (prefs) => void enqueue(() => remember({ prefs })),
  };
}
