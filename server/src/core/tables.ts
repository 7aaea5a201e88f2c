import type {
  Cell,
  Delivery,
  HelpRequest,
  IncidentState,
  IncidentSummary,
  InsideState,
  MessageKind,
  PlaceMatch,
  Point,
  PushContent,
  PushMessage,
} from '@earshot/protocol';
import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string | null;
  phone: string | null;
  displayName: Generated<string>;
  regionCode: string | null;
  timeZone: Generated<string>;
  helperOptIn: Generated<boolean>;
  pinSalt: string;
  pinHash: string | null;
  duressPinHash: string | null;
  pinMisses: Generated<number>;
  pinLockedUntil: Date | null;
  resetPinHash: string | null;
  pinResetAt: Date | null;
  placesPhoneId: string | null;
  /** Goes up with each change that a frame's verdict depends on. See `ownerTurn.ts`. */
  revision: Generated<string>;
  createdAt: Date;
}

/** One row for each sign-in. */
interface PhonesTable {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  deviceId: string | null;
  name: string;
  signedInAt: Date;
  lastUsedAt: Date;
}

interface SignInCodesTable {
  linkHash: string;
  address: string;
  codeHash: string;
  guesses: Generated<number>;
  expiresAt: Date;
}

export interface ButtonsTable {
  id: string;
  ownerId: string;
  name: string;
  assigneeLabel: string;
  carriedByOwner: boolean;
  askHelpers: boolean;
  activationCount: Generated<number>;
  batteryPct: number | null;
  lastHeardAt: Date | null;
  lastTestAt: Date | null;
  registeredAt: Date;
}

interface ContactsTable {
  id: Generated<string>;
  ownerId: string;
  name: string;
  phone: string;
  isOwnNumber: Generated<boolean>;
  position: number;
}

/** Ties one of an owner's numbers, of a contact or a watcher, to the account that accepted. */
interface AppLinksTable {
  id: Generated<string>;
  ownerId: string;
  phone: string;
  userId: string | null;
  codeHash: string | null;
  codeExpiresAt: Date | null;
}

export interface IncidentsTable {
  id: string;
  seq: Generated<string>;
  ownerId: string;
  buttonId: string | null;
  source: IncidentSummary['source'];
  who: string;
  aboutOwner: boolean;
  askHelpers: boolean;
  state: Generated<IncidentState>;
  startedAt: Date;
  activatesAt: Date;
  activatedAt: Date | null;
  closedAt: Date | null;
  /** When the PIN, or the duress PIN, was typed. */
  pinAt: Date | null;
  /** The duress PIN was used. */
  forced: Generated<boolean>;
  /** From when the owner's phones show it as closed, in the state `shownAs`. */
  hiddenAt: Date | null;
  shownAs: IncidentState | null;
  /** Marks the countdown that a press shows while the real incident is hidden. */
  coverForId: string | null;
  openedBy: string | null;
  /** Its relay has raised too many alarms for this owner today, so its texts are spaced out. */
  paced: Generated<boolean>;
  lastSignalAt: Date;
  floorHint: string | null;
  floorHintAt: Date | null;
  /** Where police and helpers were last chosen for. */
  anchor: Point | null;
  fannedOutAt: Date | null;
  repeatAt: Date | null;
  remindAt: Date | null;
  /** Set when a new fix or contact may mean that someone else must be told. */
  reviewAt: Date | null;
  expiresAt: Date | null;
  dueAt: Generated<Date | null>;
  scrubAt: Date | null;
  eraseTrailAt: Date | null;
}

/** Someone who was given a live link. `shared` is the link that the owner passes on. */
export interface RecipientsTable {
  id: string;
  incidentId: string;
  role: Delivery['role'] | 'shared';
  name: string;
  phone: string;
  token: string | null;
  /** The shared link, or the owner's own number. Neither may show which PIN was typed. */
  onOwnersPhone: boolean;
  answeredAt: Date | null;
}

export interface NotificationsTable {
  id: Generated<string>;
  ownerId: string | null;
  recipientId: string | null;
  kind: MessageKind | PushContent['type'];
  /** Each lane has its own places in flight, so that none can crowd out the alarms. */
  lane: 'alarm' | 'notice' | 'push';
  /** Outside the alarm lane, a message waits for the earlier ones of its thread. */
  thread: string | null;
  /** A phone number, or for a push a user's id. */
  target: string;
  body: string;
  status: Generated<Delivery['status']>;
  attempts: Generated<number>;
  /** Unlike `attempts`, not raised by a crash. */
  failures: Generated<number>;
  /** While true, `dueAt` is the end of the lease. */
  leased: Generated<boolean>;
  dropped: Generated<boolean>;
  stopped: Generated<boolean>;
  createdAt: Date;
  dueAt: Date | null;
  pacedAt: Date | null;
  triedAt: Date | null;
  eraseAt: Date | null;
}

/** Holds distances, never the helper's position, and those only until the choice. */
interface ProbeRepliesTable {
  probeId: string;
  helperId: string;
  distanceM: number | null;
  area: Point | null;
  areaDistanceM: number | null;
}

interface HelpRequestsTable {
  id: Generated<string>;
  incidentId: string;
  helperId: string;
  status: Generated<HelpRequest['status']>;
  askedAt: Date;
  area: Point | null;
  distanceM: number | null;
  lastLat: number | null;
  lastLng: number | null;
}

export interface PlacesTable {
  id: Generated<string>;
  seq: Generated<string>;
  ownerId: string;
  name: string;
  floorLabel: string | null;
  match: PlaceMatch;
  notifyArrive: boolean;
  notifyLeave: boolean;
  insideState: Generated<InsideState>;
  lastChangeAt: Date;
  /** False when the last change is stale, or only the first knowledge of being outside. */
  isNews: Generated<boolean>;
  toldState: Generated<InsideState>;
  toldAt: Date | null;
  notifyAt: Date | null;
  recentEventIds: Generated<string[]>;
}

/** Presses and fixes are reached only through prepared SQL, so they need no entry. */
export interface Tables {
  users: UsersTable;
  phones: PhonesTable;
  signInCodes: SignInCodesTable;
  buttons: ButtonsTable;
  contacts: ContactsTable;
  appLinks: AppLinksTable;
  policeNumbers: { regionCode: string; smsNumber: string; source: string };
  incidents: IncidentsTable;
  recipients: RecipientsTable;
  notifications: NotificationsTable;
  pushInbox: { phoneId: string; messageId: string; message: PushMessage };
  textStops: { phone: string; ownerId: string; subject: 'alarms' | 'notices' };
  probes: { id: string; incidentId: string; cell: Cell; chooseAt: Date | null };
  probeReplies: ProbeRepliesTable;
  helpRequests: HelpRequestsTable;
  places: PlacesTable;
  watchers: {
    id: Generated<string>;
    placeId: string;
    name: string;
    phone: string;
    position: number;
  };
  placeShares: { codeHash: string; placeId: string; match: PlaceMatch; expiresAt: Date };
}
