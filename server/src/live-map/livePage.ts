import {
  DURATIONS,
  LIVE_STATUS_WORDING,
  MINUTE,
  SECOND,
  describeHelpers,
  describeWhoIsOnIt,
  formatAccuracy,
  formatAge,
  formatCoordinates,
  isOpen,
  isolated,
  type LiveView,
  type Point,
  type TrailFix,
} from '@earshot/protocol';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { localTime, localTimeToTheSecond } from '../core/localTime';
import type { Settings } from '../core/settings';
import { sendPage } from '../core/webPage';
import { GOOGLE_MAP_SCRIPT, LIVE_SCRIPT } from '../pageAssets';
import { drawTrail } from './trailDrawing';

const LISTED_FIXES = 20;

/** Each system opens its own maps app for a different kind of link. */
const mapsLink = ({ lat, lng }: Point, userAgent = ''): string => {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (/iPhone|iPad|Macintosh/.test(userAgent))
    return `https://maps.apple.com/?ll=${point}&q=${point}`;
  if (/Android/.test(userAgent)) return `geo:${point}?q=${point}`;
  return `https://www.google.com/maps/search/?api=1&query=${point}`;
};

const tile = (label: string, value: string, kind = ''): string =>
  html`<div class="${kind}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

const whereabouts = (view: LiveView, fix: TrailFix | undefined): string => {
  const hint = view.floorHint ? html`<p class="hint">${isolated(view.floorHint)}</p>` : '';
  if (!fix) {
    return html`!${hint}
      <p class="hint">The location is not known${isOpen(view) ? ' yet' : ''}.</p>`;
  }
  const now = new Date(view.serverTime);
  const age = now.getTime() - Date.parse(fix.receivedAt);
  const seenAt = localTime(new Date(fix.receivedAt), view.timeZone, now);
  return html`!${hint}
    <dl>
      !${tile('Coordinates', formatCoordinates(fix), 'wide')}
      !${tile(`Seen ${seenAt}`, formatAge(age), age >= MINUTE ? 'age old' : 'age')}
      !${tile('Accuracy', formatAccuracy(fix.accuracyM))}
    </dl>`;
};

const response = (view: LiveView, token: string): string => {
  const isDrill = view.status === 'drill';
  const lines = [
    view.hasAnswered && 'Your answer was sent.',
    describeWhoIsOnIt(view.answers, isDrill || !isOpen(view)),
    describeHelpers(view),
  ];
  const form = html`<form method="post" action="${token}/answer">
    <button class="button accept">I’m on it</button>
  </form>`;
  return html`!${view.canAnswer ? form : ''}
  !${lines.map(line => (line ? html`<p class="news">${line}</p>` : ''))}`;
};

const trailCard = (view: LiveView, newest: TrailFix): string => {
  const rows = view.fixes
    .slice(-LISTED_FIXES)
    .reverse()
    .map(fix =>
      [
        localTimeToTheSecond(new Date(fix.receivedAt), view.timeZone),
        formatCoordinates(fix),
        formatAccuracy(fix.accuracyM),
      ].map(cell => html`<td>${cell}</td>`),
    );
  return html`<section class="card">
    <h2>Trail</h2>
    !${drawTrail(view.fixes, newest)}
    <table>
      <caption>
        Latest locations, newest first
      </caption>
      <tr>
        <th>Time</th>
        <th>Coordinates</th>
        <th>Accuracy</th>
      </tr>
      !${rows.map(cells => `<tr>${cells.join('')}</tr>`)}
    </table>
  </section>`;
};

const googleMapData = ({ fixes }: LiveView): string =>
  JSON.stringify(fixes.map(({ lat, lng, accuracyM }) => ({ lat, lng, accuracyM })));

/** The script swaps each `data-live` part for the same part of a fresh copy of the page. */
export const sendLivePage = (
  reply: FastifyReply,
  { GOOGLE_MAPS_BROWSER_KEY: key }: Settings,
  token: string,
  view: LiveView,
): FastifyReply => {
  const { label, tone, headline, advice } = LIVE_STATUS_WORDING[view.status];
  const isDrill = view.status === 'drill';
  const usesGoogleMap = Boolean(key) && !isDrill;
  const newest = view.fixes.at(-1);
  const time = (at: string): string =>
    localTime(new Date(at), view.timeZone, new Date(view.serverTime));
  const href = newest && mapsLink(newest, reply.request.headers['user-agent']);
  const refresh = html`<noscript
    ><meta http-equiv="refresh" content="${DURATIONS.mapRefresh / SECOND}"
  /></noscript>`;
  const googleMap = html`<div id="map" data-key="${key}" hidden></div>
    <div id="fixes" data-live hidden>${usesGoogleMap ? googleMapData(view) : ''}</div>`;

  return sendPage(reply, {
    title: headline(isolated(view.who)),
    head: isOpen(view) ? refresh : '',
    script: LIVE_SCRIPT + (usesGoogleMap ? GOOGLE_MAP_SCRIPT : ''),
    usesGoogleMap,
    main: html`<section class="card">
        <div data-live aria-live="polite">
          <p class="state">
            <span class="pill ${tone}">${label}</span>
            ${view.closedAt ? `Ended ${time(view.closedAt)}` : `Since ${time(view.startedAt)}`}
          </p>
          <h1>${headline(isolated(view.who))}</h1>
          <p class="${view.status === 'forced' ? 'warning' : ''}">${advice}</p>
        </div>
        <div data-live>!${isDrill ? '' : whereabouts(view, newest)}</div>
        <div data-live>
          !${href && html`<a class="button" href="${href}" rel="noreferrer">Open in Maps</a>`}
        </div>
        <div data-live aria-live="polite">!${response(view, token)}</div>
      </section>
      !${usesGoogleMap ? googleMap : ''}
      <div data-live>!${newest && trailCard(view, newest)}</div>`,
  });
};

export const sendDeadLinkPage = (reply: FastifyReply): FastifyReply =>
  sendPage(reply.status(404), {
    title: 'This link does not work',
    main: html`<section class="card">
      <h1>This link does not work</h1>
      <p>
        A link stops working 24 hours after its alarm ends, and sooner if it was shared from the
        app. If the text is new, check that you have the whole link.
      </p>
      <p>If someone may be in danger, call the police.</p>
    </section>`,
  });

/** Without script, a page that failed once would otherwise never load again. */
export const sendOutagePage = (reply: FastifyReply): FastifyReply =>
  sendPage(reply.status(503).header('Refresh', DURATIONS.mapRefresh / SECOND), {
    title: 'Not updating',
    main: html`<section class="card">
      <h1>Not updating</h1>
      <p>The map cannot be loaded just now, and this page will try again by itself.</p>
      <p>The text that you got holds the location, if one was known.</p>
    </section>`,
  });
