import type { Linking } from 'react-native';
import type { Device, Links } from '../types/device.types';
import { createMailbox } from './mailbox';

export const createLinks = (
  linking: typeof Linking,
  { platform, background, reportCrash }: Pick<Device, 'platform' | 'background' | 'reportCrash'>,
): Links => {
  const opened = createMailbox<string>();
  const reported = new Set<string>();

  const report = (url: string): void => {
    reported.add(url);
    opened.post(url);
  };

  // The launch link stays readable for as long as its window lives.
  const readLaunchUrl = (): void => {
    linking.getInitialURL().then(url => url && !reported.has(url) && report(url), reportCrash);
  };

  linking.addEventListener('url', ({ url }) => report(url));
  readLaunchUrl();
  // The relay outlives Android's window, and a link that opens a new window raises no event.
  background.onVisibilityChange(visible => visible && readLaunchUrl());

  return {
    onOpen: opened.listen,
    call: number => linking.openURL(`tel:${number}`),
    composeText(numbers, body) {
      const recipients =
        platform === 'ios' ? `/open?addresses=${numbers.join()}&` : `${numbers.join()}?`;
      return linking.openURL(`sms:${recipients}body=${encodeURIComponent(body)}`);
    },
    showDirections({ lat, lng }) {
      const to = `${lat.toFixed(6)},${lng.toFixed(6)}`;
      return linking.openURL(
        platform === 'ios' ? `maps://?daddr=${to}&dirflg=w` : `geo:${to}?q=${to}`,
      );
    },
  };
};
