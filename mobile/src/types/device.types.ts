import type { Beacon, Clock, Fix, Point, Stop } from '@earshot/protocol';
import type { ComponentType } from 'react';

export type RadioState =
  | 'starting'
  | 'scanning'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unauthorized'
  | 'unsupported'
  /** The scan died, and will be started again. */
  | 'failed';

export interface RadioListener {
  onAdvertisement(serviceData: Uint8Array, rssi: number | null): void;
  onState(state: RadioState): void;
}

export interface Radio {
  /** Listens for buttons until stopped, recovering by itself from whatever ends the scan. */
  scan(listener: RadioListener): Stop;
}

export interface TimedFix extends Fix {
  /** When the position was measured. */
  at: number;
}

export interface Locator {
  /** A fix measured within `maxAgeMs`, or null when none can be had. Never rejects. */
  locate(maxAgeMs: number): Promise<TimedFix | null>;
  /** Fresh fixes until stopped. Also keeps an iPhone awake in the background. */
  watch(onFix: (fix: TimedFix) => void): Stop;
  isSwitchedOn(): Promise<boolean>;
}

export interface Wifi {
  /** The names in a fresh scan. Null for a failed, throttled or cached one, and on iOS. */
  scan(): Promise<string[] | null>;
  /** The system's last list, without scanning. Empty when there is none. */
  cachedNames(): Promise<string[]>;
}

export interface BeaconRegion extends Beacon {
  id: string;
}

export interface Beacons {
  /**
   * Listens for a few seconds. An iPhone hears only `uuids` and the product's own. UUIDs come back
   * in lower case. Null when silence would prove nothing: radio off, no permission, phone asleep.
   */
  scan(uuids: string[]): Promise<Beacon[] | null>;
  /** The system's own enter and exit events, which wake an iPhone. Android reports none. */
  monitor(regions: BeaconRegion[], onCrossing: (id: string, inside: boolean) => void): Stop;
}

/** `location` is while in use; `backgroundLocation` is "always". */
export type PermissionName =
  'bluetooth' | 'location' | 'backgroundLocation' | 'notifications' | 'camera';

export type SettingsPage = 'app' | 'bluetooth' | 'location' | 'battery';

export interface Permissions {
  /** Never prompts. */
  isGranted(name: PermissionName): Promise<boolean>;
  request(name: PermissionName): Promise<boolean>;
  /** Whether Android may stop the app to save battery. False on iOS. */
  isBatteryRestricted(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface BackgroundWork {
  /** Keeps the app running with the screen off. Says whether it will. Safe to repeat. */
  keepAlive(): Promise<boolean>;
  release(): Promise<void>;
  isAppVisible(): boolean;
  onVisibilityChange(listener: (visible: boolean) => void): Stop;
}

interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the socket never opened. */
  onClose(code: number | undefined): void;
}

interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Calls the listener with the present state too. A hint only: requests are tried regardless. */
  onConnectionChange(listener: (online: boolean) => void): Stop;
}

export interface Keychain {
  /** Null means signed out. A rejection means only that it cannot be read yet. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  /** Plain text, which may hold what users typed. */
  title: string;
  body: string;
  /** `discreet` is as prominent as `urgent`, but vibrates without a sound. `nudge` is one buzz. */
  tone: 'urgent' | 'discreet' | 'nudge' | 'ordinary';
  /** Handed back on a tap. */
  target: string;
}

export interface Notices {
  show(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap once, including the one that started the app. */
  onTap(listener: (target: string) => void): Stop;
  vibrate(ms: number): void;
  /** Speaks through the screen reader, if one is on. */
  announce(text: string): void;
}

export interface Links {
  /** Reports each `earshot://` link, including the one that started the app. */
  onOpen(listener: (url: string) => void): Stop;
  /** Opens the dialler. */
  call(number: string): Promise<void>;
  composeText(numbers: string[], body: string): Promise<void>;
  /** Hands over to the phone's own maps app. */
  showDirections(to: Point): Promise<void>;
}

export interface Identity {
  deviceId(): Promise<string>;
  /** Such as "Pixel 8". */
  modelName(): string;
  /** From the phone's own settings, never from its position. */
  regionCode(): string | null;
  timeZone(): string;
}

export interface StreetMapProps {
  centre: Point;
  /** The ring around the centre: a fix's accuracy, or a helper's approximate area. */
  radiusM: number | null;
  /** False draws the ring with no marker in it. */
  isExact: boolean;
  /** Oldest first. */
  trail: Point[];
  helpers: Point[];
  dark: boolean;
  colors: { marker: string; ring: string; trail: string; helper: string };
  /** The tiles are on screen. */
  onLoaded(): void;
}

export interface QrScannerProps {
  onScanned(text: string): void;
  /** There is no camera, or it failed. */
  onUnavailable(): void;
}

/** All that the app needs from a phone. It is handed in, so several phones can run side by side. */
export interface Device {
  platform: 'android' | 'ios';
  /** With no slash at the end. */
  serverUrl: string;
  clock: Clock;
  identity: Identity;
  radio: Radio;
  locator: Locator;
  wifi: Wifi;
  beacons: Beacons;
  permissions: Permissions;
  background: BackgroundWork;
  network: Network;
  keychain: Keychain;
  storage: Storage;
  notices: Notices;
  links: Links;
  /** Opens the system's share sheet. Closing it is no failure. */
  share(message: string): Promise<void>;
  reportCrash(error: unknown): void;
  /** Both fill their parent. The map is null in a build with no Maps key. */
  StreetMap: ComponentType<StreetMapProps> | null;
  QrScanner: ComponentType<QrScannerProps>;
}
