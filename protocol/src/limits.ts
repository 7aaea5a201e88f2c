export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  contacts: 6,
  watchers: 3,
  buttons: 20,
  places: 50,
  nameLength: 40,
  sightingsPerPost: 100,
  wifiNames: 50,
  wifiNameBytes: 32,
  bodyBytes: 1024 * 1024,
  pinDigits: 4,
  signInCodeDigits: 6,
  ratedActivations: 200,
  lowBatteryPct: 15,
  helpers: 20,
  helperRangeM: 1000,
  drillsPerDay: 2,
  trailFixes: 200,
  incidentsPerPage: 30,
} as const;

export const DURATIONS = {
  hold: 3 * SECOND,
  broadcast: 60 * SECOND,
  /** Frames with one counter belong to one press for this long after the first. */
  press: 90 * SECOND,
  cancelWindow: 10 * SECOND,
  silenceUntilExpiry: 2 * HOUR,
  linkAfterClose: DAY,
  mapRefresh: 10 * SECOND,
  offlineQueue: 30 * MINUTE,
  absenceUntilLeft: 5 * MINUTE,
  betweenPlaceNotices: 10 * MINUTE,
  heartbeat: 25 * SECOND,
} as const;
