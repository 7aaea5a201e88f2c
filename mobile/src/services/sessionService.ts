import { SECOND, type SignInProof } from '@earshot/protocol';
import { deleteAccount, myAccount } from '../api/account';
import { signThisPhoneOut, verifySignIn } from '../api/auth';
import { emptyInbox } from '../stores/inboxStore';
import { noOwnAlarms } from '../stores/ownAlarmStore';
import { noPresences } from '../stores/presenceStore';
import type { PhoneBase } from '../types/phone.types';
import { targetOf } from './destinations';

export interface Session {
  /** Reads the token from the keychain. */
  resume(): void;
  signIn(proof: SignInProof): Promise<void>;
  signOut(): void;
  deleteAccount(pinHash: string): Promise<void>;
  onTokenRefused(token: string): void;
}

const SIGNED_OUT_NOTICE = 'signed-out';

export const createSession = (base: PhoneBase): Session => {
  const { device, stores, client, server, detach } = base;
  const { status, preferences } = stores;
  let isDeleting = false;

  const dropToken = (): void => {
    status.setState({ token: null });
    server.queries.clear();
    stores.presences.setState(noPresences);
    detach(device.keychain.clearToken());
  };

  // Frames stay: they are other people's alarms, and any account can post them.
  const switchAccount = (accountId: string | null): void => {
    stores.ownAlarms.setState(noOwnAlarms);
    stores.inbox.setState(emptyInbox);
    stores.queue.setState(({ items }) => ({
      items: items.filter(({ kind }) => kind === 'sighting'),
    }));
    preferences.setState({ accountId, isOnboarded: false });
  };

  // A keychain that throws is only locked for now.
  const resume = (): void => {
    device.keychain.readToken().then(
      token => status.setState({ token }),
      () => device.clock.after(SECOND, resume),
    );
  };

  // An iPhone's keychain outlasts a reinstall, so a token can come without an account id.
  server.subscribe(() => {
    const accountId = server.read(myAccount)?.id;
    if (accountId && !preferences.getState().accountId) preferences.setState({ accountId });
  });

  return {
    resume,
    async signIn(proof) {
      const deviceId = await device.identity.deviceId();
      const deviceName = device.identity.modelName();
      const { token, user } = await client.request(
        verifySignIn({ ...proof, deviceId, deviceName }),
      );
      await device.keychain.saveToken(token);
      if (user.id !== preferences.getState().accountId) switchAccount(user.id);
      const isSetUp = user.hasPin && status.getState().deniedPermissions.length === 0;
      if (isSetUp) preferences.setState({ isOnboarded: true });
      server.put(myAccount, user);
      status.setState({ token });
      detach(device.notices.dismiss(SIGNED_OUT_NOTICE));
    },
    signOut() {
      // Signing out works with no network too. The server then lists this phone until it is removed.
      client.request(signThisPhoneOut).catch(() => {});
      dropToken();
      switchAccount(null);
    },
    async deleteAccount(pinHash) {
      isDeleting = true;
      await client.request(deleteAccount(pinHash)).finally(() => (isDeleting = false));
      dropToken();
      switchAccount(null);
    },
    onTokenRefused(token) {
      if (isDeleting || token !== status.getState().token) return;
      dropToken();
      detach(
        device.notices.show({
          id: SIGNED_OUT_NOTICE,
          title: 'Signed out: alerts are not being sent',
          body: 'Open Earshot and sign in again.',
          tone: 'nudge',
          target: targetOf('home'),
        }),
      );
    },
  };
};
