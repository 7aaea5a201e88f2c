import { formatDistance, offsetFrom, type TrailFix } from '@earshot/protocol';
import { html } from 'ghtml';

const WIDTH = 360;
const HEIGHT = 240;
const MARGIN = 28;
const SMALLEST_REACH_M = 20;

/** The largest of 1, 2, 5, 10, 20… that is at most `metres`. */
const roundLength = (metres: number): number => {
  const decade = 10 ** Math.floor(Math.log10(metres));
  return decade * ([5, 2].find(step => step * decade <= metres) ?? 1);
};

/** The trail to scale, north up. It needs no map service, key or script. */
export const drawTrail = (fixes: TrailFix[], newest: TrailFix): string => {
  const offsets = fixes.map(fix => offsetFrom(newest, fix));
  const reach = Math.max(newest.accuracyM ?? 0, SMALLEST_REACH_M);
  const spanOf = (values: number[]): { middle: number; length: number } => {
    const [low, high] = [Math.min(-reach, ...values), Math.max(reach, ...values)];
    return { middle: (low + high) / 2, length: high - low };
  };
  const across = spanOf(offsets.map(({ east }) => east));
  const up = spanOf(offsets.map(({ north }) => north));
  const scale = Math.min((WIDTH - 2 * MARGIN) / across.length, (HEIGHT - 2 * MARGIN) / up.length);
  const x = (east: number): number => Math.round(WIDTH / 2 + (east - across.middle) * scale);
  const y = (north: number): number => Math.round(HEIGHT / 2 - (north - up.middle) * scale);
  const barM = roundLength(WIDTH / 4 / scale);
  const bar = Math.round(barM * scale);
  const points = offsets.map(({ east, north }) => `${x(east)},${y(north)}`).join(' ');

  return html`<svg
    class="drawing"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    role="img"
    aria-label="The trail, drawn to scale with north up. The same locations are listed below."
  >
    <pattern
      id="grid"
      x="12"
      y="${HEIGHT - 12}"
      width="${bar}"
      height="${bar}"
      patternUnits="userSpaceOnUse"
    >
      <path class="grid" d="M0 ${bar}V0H${bar}" />
    </pattern>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#grid)" />
    <circle
      class="ring"
      cx="${x(0)}"
      cy="${y(0)}"
      r="${Math.round((newest.accuracyM ?? 0) * scale)}"
    />
    <polyline class="trail" points="${points}" />
    <circle class="marker" cx="${x(0)}" cy="${y(0)}" r="7" />
    <path class="bar" d="M12 ${HEIGHT - 17}v5h${bar}v-5" />
    <text x="16" y="${HEIGHT - 20}">${formatDistance(barM)}</text>
    <text x="${WIDTH - 34}" y="22">N ↑</text>
  </svg>`;
};
