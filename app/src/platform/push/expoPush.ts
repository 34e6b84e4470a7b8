import { NOTICE_GROUPS, NOTICE_KINDS, type PushAddress } from '@bahane/domain';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';
import type { Push } from '../../core/notifications';

const dataSchema = z.object({ kind: z.enum(NOTICE_KINDS), path: z.string().startsWith('/') });

const dataOf = ({ request }: Notifications.Notification) =>
  dataSchema.safeParse(request.content.data).data;

async function readAddress(): Promise<PushAddress> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  if (Platform.OS !== 'ios') return { token, platform: 'android', sandbox: false };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { token, platform: 'ios', sandbox: environment === 'development' };
}

/** On the phone's own APNs or FCM token. Nothing passes through Expo's push service. */
export const expoPush: Push = {
  async register({ ask }) {
    const { granted, canAskAgain } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (granted) return { permission: 'granted', address: await readAddress() };
    return { permission: canAskAgain ? 'undetermined' : 'denied' };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const data = dataOf(notification);
      const { title, body } = notification.request.content;
      if (data) listener({ ...data, title: title ?? '', body: body ?? '' });
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const data = response && dataOf(response.notification);
      // Or whoever signs in next would be led there too.
      Notifications.clearLastNotificationResponse();
      if (data) listener(data.path);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async dismiss(path) {
    const shown = await Notifications.getPresentedNotificationsAsync();
    const leadingThere = shown.filter((notification) => dataOf(notification)?.path === path);
    await Promise.all(
      leadingThere.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  async nameChannels(nameOf) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Promise.all(
      NOTICE_GROUPS.map((group) =>
        Notifications.setNotificationChannelAsync(group, { name: nameOf(group), importance }),
      ),
    );
  },
};
