import type { PushMessage } from '@earshot/protocol';

/** A phone that this process holds a connection to. */
export interface ConnectedPhone {
  userId: string;
  isHelper: boolean;
  receive(json: string): void;
  /** Its sign-in, or its choice to help, may have changed. */
  recheck(): void;
}

export interface PushRegistration {
  /** False if that message was not waiting for this phone. */
  acknowledge(messageId: string): Promise<boolean>;
  leave(): void;
}

export interface PushGateway {
  /** Starts handing a signed-in phone its messages, first those that it missed. */
  register(deviceId: string, phone: ConnectedPhone): PushRegistration;
  /** Keeps the message for each of the user's phones, until that phone acknowledges it. */
  send(userId: string, payload: PushMessage): Promise<void>;
  /** Reaches the helpers who are connected now, and keeps nothing. */
  sendToHelpers(exceptUserId: string, payload: PushMessage): Promise<void>;
  accountChanged(userId: string): Promise<void>;
}
