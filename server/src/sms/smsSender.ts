import type { Delivery } from '@earshot/protocol';

export interface Sms {
  to: string;
  text: string;
  /** Names this attempt in the gateway's receipts. */
  receiptToken?: string;
}

/** `queued` means that the gateway holds the text: sending it again would make a second copy. */
export type SmsOutcome = Delivery['status'];

export interface SmsSender {
  send(sms: Sms): Promise<SmsOutcome>;
}
