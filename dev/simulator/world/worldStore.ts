import { DURATIONS, type Offset } from '@earshot/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Notice, PermissionName } from '../../../mobile/src/types/device.types';
import { BUTTONS, PHONES, THINGS, type ButtonName, type PhoneId, type ThingId } from './cast';

export interface Handset {
  platform: Device['platform'];
  isOn: boolean;
  isAirplaneMode: boolean;
  isBluetoothOn: boolean;
  isWifiOn: boolean;
  isLocationOn: boolean;
  /** One that is missing has not been asked for, and is granted when it is. */
  permissions: Partial<Record<PermissionName, boolean>>;
  notices: Notice[];
  buzzes: number;
  /** A tap or a link that waits for the app, which may not have started yet. */
  tapped: string | null;
  openedLink: string | null;
}

interface Transmitting {
  counter: number;
  /** Null for a button that reports none. */
  batteryPct: number | null;
  isTest: boolean;
  until: number;
}

/** What the app handed to the phone's dialler, share sheet, maps app or settings. */
interface Handover {
  phone: PhoneId;
  to: string;
  text: string;
  at: number;
}

export interface WorldState {
  positions: Record<ThingId, Offset>;
  handsets: Record<PhoneId, Handset>;
  buttons: Record<ButtonName, Transmitting>;
  handovers: Handover[];
  /** The phone whose app is in the foreground. */
  inHand: PhoneId;
  isSmallScreen: boolean;
}

export type World = StoreApi<WorldState>;

const mapValues = <Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From) => To,
): Record<Key, To> =>
  Object.fromEntries(
    Object.entries<From>(record).map(([key, value]) => [key, change(value)]),
  ) as Record<Key, To>;

const ALL_GRANTED = {
  bluetooth: true,
  location: true,
  backgroundLocation: true,
  notifications: true,
};

export const createWorld = (saved: Partial<WorldState> = {}): World =>
  createStore<WorldState>(() => ({
    positions: mapValues<ThingId, { at: Offset }, Offset>(THINGS, ({ at }) => at),
    handsets: mapValues<PhoneId, { account: unknown }, Handset>(PHONES, ({ account }) => ({
      platform: 'android',
      isOn: true,
      isAirplaneMode: false,
      isBluetoothOn: true,
      isWifiOn: true,
      isLocationOn: true,
      permissions: account ? ALL_GRANTED : {},
      notices: [],
      buzzes: 0,
      tapped: null,
      openedLink: null,
    })),
    buttons: mapValues(BUTTONS, () => ({ counter: 0, batteryPct: 87, isTest: false, until: 0 })),
    handovers: [],
    inHand: 'owner',
    isSmallScreen: false,
    ...saved,
  }));

export const changeHandset = (world: World, id: PhoneId, change: Partial<Handset>): void =>
  world.setState(({ handsets }) => ({
    handsets: { ...handsets, [id]: { ...handsets[id], ...change } },
  }));

export const changeButton = (world: World, name: ButtonName, change: Partial<Transmitting>): void =>
  world.setState(({ buttons }) => ({
    buttons: { ...buttons, [name]: { ...buttons[name], ...change } },
  }));

export const pressButton = (world: World, name: ButtonName, now: number, isTest = false): void => {
  const counter = (world.getState().buttons[name].counter + 1) % 0x10000;
  changeButton(world, name, { counter, isTest, until: now + DURATIONS.broadcast });
};

export const moveThing = (world: World, id: ThingId, to: Offset): void =>
  world.setState(({ positions }) => ({ positions: { ...positions, [id]: to } }));

export const metresApart = (
  { positions }: Pick<WorldState, 'positions'>,
  a: ThingId,
  b: ThingId,
): number =>
  Math.hypot(positions[a].east - positions[b].east, positions[a].north - positions[b].north);
