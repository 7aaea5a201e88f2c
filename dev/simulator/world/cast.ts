import type { AccountChange, Beacon, Offset, Point } from '@earshot/protocol';

// The simulator's made-up people and things. Positions are metres from ORIGIN.

export const ORIGIN: Point = { lat: 51.5, lng: -0.12 };
export const TEST_PIN = '2468';

/** From the range that the UK keeps for fiction. */
export const NUMBERS = { Sam: '+447700900001', Priya: '+447700900002', Police: '+447700900999' };

export const RANGE_M = { button: 30, wifi: 25, beacon: 25 };

export const SPOTS = {
  'High Street': { east: 0, north: 0 },
  Home: { east: -75, north: 36 },
  School: { east: 72, north: 40 },
  'Playing field': { east: 72, north: -44 },
  '500 m away': { east: 0, north: 500 },
  '3 km away': { east: 0, north: -3000 },
  // It has no police number here.
  France: { east: 170_000, north: -294_000 },
} satisfies Record<string, Offset>;

interface CastPhone {
  label: string;
  role: string;
  model: string;
  at: Offset;
  /** Null for a phone that has never been signed in. */
  account: AccountChange | null;
}

export const PHONES = {
  owner: {
    label: 'Maya',
    role: 'Owner',
    model: 'Pixel 8',
    at: { east: -8, north: 0 },
    account: { displayName: 'Maya Shah' },
  },
  passerBy: {
    label: 'Tom',
    role: 'Passer-by',
    model: 'Galaxy A54',
    at: { east: 56, north: 0 },
    account: { displayName: 'Tom Reed' },
  },
  contact: {
    label: 'Sam',
    role: 'Contact',
    model: 'Pixel 7a',
    at: { east: -1800, north: -60 },
    account: { displayName: 'Sam Shah' },
  },
  nearHelper: {
    label: 'Nia',
    role: 'Near helper',
    model: 'Fairphone 5',
    at: SPOTS['500 m away'],
    account: { displayName: 'Nia Cole', helperOptIn: true },
  },
  farHelper: {
    label: 'Finn',
    role: 'Far helper',
    model: 'Moto G84',
    at: SPOTS['3 km away'],
    account: { displayName: 'Finn Wood', helperOptIn: true },
  },
  newcomer: {
    label: 'New',
    role: 'Signed out',
    model: 'Galaxy S23',
    at: { east: -84, north: -44 },
    account: null,
  },
} satisfies Record<string, CastPhone>;

export type PhoneId = keyof typeof PHONES;
export const PHONE_IDS = Object.keys(PHONES) as PhoneId[];

export const emailOf = (phone: PhoneId): string =>
  `${PHONES[phone].label.toLowerCase()}@example.com`;

export const BUTTONS = {
  keyring: { label: 'Maya’s button', buttonId: 'AB12CD34EF56', at: { east: 10, north: 0 } },
  spare: { label: 'Spare button', buttonId: 'K7M2P9Q4R8T3', at: { east: -64, north: -44 } },
};
export type ButtonName = keyof typeof BUTTONS;
export const BUTTON_NAMES = Object.keys(BUTTONS) as ButtonName[];

interface Transmitter {
  label: string;
  at: Offset;
  ssid?: string;
  beacon?: Beacon;
}

export const TRANSMITTERS: Record<'homeWifi' | 'schoolWifi' | 'fieldBeacon', Transmitter> = {
  homeWifi: { label: 'Home Wi-Fi', ssid: 'ShahFamily', at: { east: -84, north: 48 } },
  schoolWifi: { label: 'School Wi-Fi', ssid: 'Elm School Guest', at: { east: 84, north: 50 } },
  fieldBeacon: {
    label: 'Beacon',
    beacon: { uuid: '4f6437a7-e8eb-427d-bb03-952204b9f71d', major: 12, minor: 7 },
    at: { east: 86, north: -46 },
  },
};
export type TransmitterName = keyof typeof TRANSMITTERS;

export const THINGS = { ...TRANSMITTERS, ...BUTTONS, ...PHONES };
export type ThingId = keyof typeof THINGS;
