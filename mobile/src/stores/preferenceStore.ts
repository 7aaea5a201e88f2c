export type Appearance = 'light' | 'dark' | 'system';

export interface Preferences {
  appearance: Appearance;
  isRelayOn: boolean;
  isOnboarded: boolean;
  /** Outlasts a 401, so that what was queued for this account is sent for no other. */
  accountId: string | null;
}

export const firstPreferences: Preferences = {
  appearance: 'system',
  isRelayOn: true,
  isOnboarded: false,
  accountId: null,
};
