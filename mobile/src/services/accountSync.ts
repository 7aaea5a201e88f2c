import { MINUTE, isRegionCode, repeatEvery, stopAll } from '@earshot/protocol';
import { changeAccount, myAccount } from '../api/account';
import type { PhoneBase } from '../types/phone.types';
import { KEPT_OFFLINE } from './offlineCopy';
import { runWhile } from './runWhile';

// For what was changed on another phone while this one stayed in a pocket.
const REFRESH_EVERY = 15 * MINUTE;

/** Texts give times in the zone of the phone that the owner carries: the one that places follow. */
const reportZoneAndRegion = async ({ device, server }: PhoneBase): Promise<void> => {
  const account = server.read(myAccount);
  if (!account) return;
  const timeZone = device.identity.timeZone();
  const regionCode = device.identity.regionCode() ?? '';
  // One by one, so that a zone that the server does not know cannot cost the region.
  await Promise.allSettled([
    !account.regionCode && isRegionCode(regionCode) && server.send(changeAccount({ regionCode })),
    account.watchesPlaces &&
      account.timeZone !== timeZone &&
      server.send(changeAccount({ timeZone })),
  ]);
};

export const keepAccountInSync = (base: PhoneBase): void => {
  const {
    device,
    stores: { status },
    server,
    detach,
  } = base;
  const sync = (): void =>
    detach(Promise.all(KEPT_OFFLINE.map(server.refresh)).then(() => reportZoneAndRegion(base)));

  runWhile(
    [status],
    () => status.getState().token,
    () => {
      sync();
      let wasOnline = true;
      const stops = [
        repeatEvery(device.clock, REFRESH_EVERY, sync),
        device.background.onVisibilityChange(isVisible => isVisible && sync()),
        device.network.onConnectionChange(isOnline => {
          if (isOnline && !wasOnline) sync();
          wasOnline = isOnline;
        }),
      ];
      return stopAll(stops);
    },
  );
};
