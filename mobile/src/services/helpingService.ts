import {
  LIMITS,
  MINUTE,
  isHelping,
  metresToCell,
  type Cell,
  type HelpResponse,
  type Point,
} from '@earshot/protocol';
import type { CallFailure } from '../api/client';
import { replyToProbe, respondToRequest, shareHelperPosition } from '../api/helpRequests';
import type { PhoneBase } from '../types/phone.types';
import { watchPacedFixes } from './pacedFixes';
import { runWhile } from './runWhile';

export interface Helping {
  /** A phone that is not near the cell sends nothing. */
  answerProbe(probeId: string, cell: Cell): Promise<void>;
  respond(requestId: string, status: HelpResponse['status']): Promise<void>;
  stopSharing(requestId: string): void;
}

export const createHelping = ({
  device,
  stores: { inbox, status },
  client,
  server,
}: PhoneBase): Helping => {
  const accepted = (): string[] => inbox.getState().acceptedRequestIds;
  const setSharing = (requestId: string, isSharing: boolean): void => {
    const others = accepted().filter(id => id !== requestId);
    inbox.setState({ acceptedRequestIds: isSharing ? [...others, requestId] : others });
  };

  // Never queued: only where a helper is now is of any use.
  const share = (point: Point): void =>
    accepted().forEach(id => {
      client
        .request(shareHelperPosition(id, point))
        .catch((failure: CallFailure) => failure.isFinal && setSharing(id, false));
    });

  runWhile(
    [inbox, status],
    () => accepted().length > 0 && status.getState().token,
    () => watchPacedFixes(device, share),
  );

  return {
    stopSharing: requestId => setSharing(requestId, false),
    async answerProbe(probeId, cell) {
      const fix = await device.locator.locate(MINUTE);
      if (!fix || metresToCell(fix, cell) > LIMITS.helperRangeM) return;
      // An unanswered probe comes again with the next connection.
      await client.request(replyToProbe(probeId, fix)).catch(() => {});
    },
    async respond(requestId, answer) {
      const request = await server.send(respondToRequest(requestId, { status: answer }));
      setSharing(requestId, isHelping(request));
      if (answer === 'accepted' && request.person)
        await device.links.showDirections(request.person.fix);
    },
  };
};
