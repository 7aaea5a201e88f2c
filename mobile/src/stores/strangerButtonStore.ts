import type { Point } from '@earshot/protocol';

/** Where this phone heard someone else's button in alarm. It never leaves the phone. */
export interface StrangerButton {
  buttonId: string;
  lastHeardAt: number;
  heardFrom: (Point & { at: number })[];
  verdict: 'none' | 'travelling' | 'withholdLocation' | 'keepHelping';
}

export interface StrangerButtons {
  buttons: StrangerButton[];
}

export const noStrangerButtons: StrangerButtons = { buttons: [] };
