import { HOUR } from '@earshot/protocol';
import { LRUCache } from 'lru-cache';

// Building a formatter costs a hundred times more than using one.
const formatterCache = (
  options: Intl.DateTimeFormatOptions,
): LRUCache<string, Intl.DateTimeFormat> =>
  new LRUCache({
    max: 100,
    memoMethod: timeZone =>
      new Intl.DateTimeFormat('en-GB', {
        hour: '2-digit',
        minute: '2-digit',
        timeZone,
        ...options,
      }),
  });

const withZone = formatterCache({ timeZoneName: 'short' });
const withDate = formatterCache({ timeZoneName: 'short', day: 'numeric', month: 'short' });
const withSeconds = formatterCache({ second: '2-digit' });

// The first formatter also loads the time zone data, which the first alarm should not wait for.
withZone.memo('UTC').format(0);

/** Such as "14:32 GMT", with the date once that could be misread. */
export const localTime = (time: Date, timeZone: string, now: Date): string =>
  (now.getTime() - time.getTime() > 12 * HOUR ? withDate : withZone).memo(timeZone).format(time);

export const localTimeToTheSecond = (time: Date, timeZone: string): string =>
  withSeconds.memo(timeZone).format(time);
