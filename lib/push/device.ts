import * as Notifications from 'expo-notifications';
import { pushTarget, type PushTarget, type Registration } from '@domain/push';

/** The device's own APNs or FCM token, after asking for permission. */
export async function deviceToken(): Promise<Registration> {
  try {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Readymile',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return 'denied';
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: String(data) };
  } catch {
    // Expo Go, a simulator, or a build without push credentials.
    return 'unavailable';
  }
}

/** Also reports the tap that started the app. */
export function onNotificationTap(listener: (target: PushTarget) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function handle(response: Notifications.NotificationResponse | null): void {
    const target = pushTarget.safeParse(response?.notification.request.content.data);
    if (!target.success) return;
    Notifications.clearLastNotificationResponse();
    listener(target.data);
  }

  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
