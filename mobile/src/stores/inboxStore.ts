export interface Inbox {
  /** A push whose acknowledgement was lost comes again, and must not be shown again. */
  shownPushIds: string[];
  /** Help requests that were accepted on this phone. */
  acceptedRequestIds: string[];
}

export const emptyInbox: Inbox = { shownPushIds: [], acceptedRequestIds: [] };
