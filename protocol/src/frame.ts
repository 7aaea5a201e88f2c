import { BUTTON_ID_PATTERN } from './codes';

/** What a button advertises. docs/button-protocol.md gives the bytes. */
export interface BroadcastFrame {
  buttonId: string;
  counter: number;
  flags: number;
  batteryPct: number | null;
}

const ID_BYTES = 12;
const COUNTER_AT = 12;
const FLAGS_AT = 14;
const BATTERY_AT = 15;
const FRAME_BYTES = 16;
const SIGNED_FRAME_BYTES = 20;
const BATTERY_ABSENT = 0xff;

export const TEST_FLAG = 1;

export const isTestFrame = ({ flags }: Pick<BroadcastFrame, 'flags'>): boolean =>
  flags % 2 === TEST_FLAG;

/** Names a press. Counters wrap and reset, so a name holds only for `DURATIONS.press`. */
export const pressKey = (frame: Omit<BroadcastFrame, 'batteryPct'>): string =>
  `${frame.buttonId}:${frame.counter}${isTestFrame(frame) ? ':test' : ''}`;

/** Null for the service data of any other gadget that shares our service UUID. */
export const decodeFrame = (bytes: Uint8Array): BroadcastFrame | null => {
  if (bytes.length !== FRAME_BYTES && bytes.length !== SIGNED_FRAME_BYTES) return null;
  const buttonId = String.fromCharCode(...bytes.subarray(0, ID_BYTES));
  if (!BUTTON_ID_PATTERN.test(buttonId)) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const battery = view.getUint8(BATTERY_AT);
  return {
    buttonId,
    counter: view.getUint16(COUNTER_AT, true),
    flags: view.getUint8(FLAGS_AT),
    batteryPct: battery > 100 ? null : battery,
  };
};

export const encodeFrame = (frame: BroadcastFrame): Uint8Array => {
  const bytes = new Uint8Array(FRAME_BYTES);
  bytes.set(Array.from(frame.buttonId, character => character.charCodeAt(0)));
  const view = new DataView(bytes.buffer);
  view.setUint16(COUNTER_AT, frame.counter, true);
  view.setUint8(FLAGS_AT, frame.flags);
  view.setUint8(BATTERY_AT, frame.batteryPct ?? BATTERY_ABSENT);
  return bytes;
};
