import { parseAppLink } from '@earshot/protocol';
import type { Destination } from '../types/destination.types';
import type { PhoneBase } from '../types/phone.types';

/** What a notification hands back when it is tapped. */
export const targetOf = (kind: Destination['kind'], value = ''): string => `${kind}/${value}`;

/** A destination waits in the store until there is a screen to show it on. */
export const listenForDestinations = ({ device, stores: { status } }: PhoneBase): void => {
  device.notices.onTap(target => {
    const [kind, value] = target.split('/') as [Destination['kind'], string];
    status.setState({ destination: { kind, value } });
  });
  device.links.onOpen(url => status.setState({ destination: parseAppLink(url) }));
};
