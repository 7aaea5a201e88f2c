import type * as Notifee from '@notifee/react-native';
import type { AccessibilityInfo, Vibration } from 'react-native';
import type { Device, Notice, Notices } from '../types/device.types';
import { createMailbox } from './mailbox';

export const NOTICE_ICON = 'ic_notification';
/** An iPhone vibrates only for a notice that has a sound, so a discreet one plays silence. */
export const SILENT_SOUND = 'silence.wav';

const ALARM_VIBRATION = [100, 600, 200, 600, 200, 600];

const IOS_TONES: Record<Notice['tone'], Notifee.NotificationIOS> = {
  urgent: { interruptionLevel: 'timeSensitive', sound: 'default' },
  discreet: { interruptionLevel: 'timeSensitive', sound: SILENT_SOUND },
  nudge: { interruptionLevel: 'timeSensitive', sound: SILENT_SOUND },
  ordinary: { interruptionLevel: 'active', sound: 'default' },
};

const toHtml = (text: string): string =>
  text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`).replace(/\n/g, '<br>');

interface Libraries {
  notifications: typeof Notifee;
  vibration: typeof Vibration;
  accessibility: typeof AccessibilityInfo;
}

export const createNotices = (
  { notifications, vibration, accessibility }: Libraries,
  { clock, platform, reportCrash }: Pick<Device, 'clock' | 'platform' | 'reportCrash'>,
): Notices => {
  const { default: notifee, AndroidImportance, AndroidStyle, EventType } = notifications;
  const alarm = { importance: AndroidImportance.HIGH, vibrationPattern: ALARM_VIBRATION };
  const channels: Record<Notice['tone'], Omit<Notifee.AndroidChannel, 'id' | 'lights'>> = {
    urgent: { ...alarm, name: 'Someone needs help', sound: 'default' },
    discreet: { ...alarm, name: 'Your own alarm (silent)' },
    nudge: { ...alarm, name: 'Answers and warnings (silent)', vibrationPattern: [100, 400] },
    ordinary: { name: 'Safe places and updates', sound: 'default' },
  };

  // On Android, notifee reads every text as HTML.
  const forAndroid = async ({ title, body, tone }: Notice): Promise<Notifee.Notification> => {
    const { name, ...loudness } = channels[tone];
    return {
      title: toHtml(title),
      body: toHtml(body),
      android: {
        channelId: await notifee.createChannel({ id: tone, name, ...loudness }),
        // Android 7 has no channels, and takes this from the notice.
        ...loudness,
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: toHtml(body) } }),
        smallIcon: NOTICE_ICON,
        showTimestamp: true,
        pressAction: { id: 'default' },
      },
    };
  };

  const taps = createMailbox<string>();
  const tapped = new Set<string>();
  const tap = ({ id, data }: Notifee.Notification = {}): void => {
    const showing = `${id}@${data?.shownAt}`;
    if (typeof data?.target !== 'string' || tapped.has(showing)) return;
    tapped.add(showing);
    taps.post(data.target);
  };
  const onEvent = async ({ type, detail }: Notifee.Event): Promise<void> => {
    if (type === EventType.PRESS) tap(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    async show(notice) {
      const { id, title, body, tone, target } = notice;
      const content =
        platform === 'android' ? await forAndroid(notice) : { title, body, ios: IOS_TONES[tone] };
      await notifee.displayNotification({
        id,
        data: { target, shownAt: String(clock.now()) },
        ...content,
      });
    },
    dismiss: id => notifee.cancelNotification(id),
    onTap(listener) {
      // The tap that started the app may come as an event, from here, or both ways.
      notifee.getInitialNotification().then(initial => tap(initial?.notification), reportCrash);
      return taps.listen(listener);
    },
    vibrate: ms => vibration.vibrate(ms),
    announce: text => accessibility.announceForAccessibility(text),
  };
};
