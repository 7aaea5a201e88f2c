import type { Client } from '../api/client';
import type { ServerData } from '../api/serverData';
import type { Stores } from '../stores';
import type { Device } from './device.types';

/** What every service is built on. */
export interface PhoneBase {
  device: Device;
  stores: Stores;
  client: Client;
  server: ServerData;
  /** For work that nothing waits for. A failure is reported as a crash. */
  detach(work: Promise<unknown>): void;
}
