/** A press of one of the owner's buttons that this phone heard, or an SOS made on it. */
export interface OwnPress {
  key: string;
  /** Null when it is the owner who needs help. */
  assignee: string | null;
  heardAt: number;
  /** `ignored`: the server took it and opened nothing, as after a PIN on another phone. */
  stage: 'queued' | 'sent' | 'matched' | 'ignored';
  incidentId: string | null;
}

export interface OwnAlarms {
  presses: OwnPress[];
  /** The press for which this phone is sending its own position. */
  following: { press: string; until: number } | null;
}

export const noOwnAlarms: OwnAlarms = { presses: [], following: null };

export const awaitsServer = ({ stage }: OwnPress): boolean =>
  stage === 'queued' || stage === 'sent';
