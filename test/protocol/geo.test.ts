import { cellOf, metresBetween, metresToCell, snapToHelperGrid } from '@earshot/protocol';
import fc from 'fast-check';

const seeded = { seed: 515, numRuns: 2000 };
const EARTH_RADIUS_M = 6_371_009;
const RADIANS = Math.PI / 180;

/** Spread evenly, with as many again crowded at both ends of the range. */
const degrees = (most: number) =>
  fc
    .oneof(
      fc.noBias(fc.integer({ min: -most * 1e6, max: most * 1e6 })),
      fc
        .integer({ min: -20_000, max: 20_000 })
        .map(near => (near < 0 ? -1 : 1) * most * 1e6 - near),
    )
    .map(millionths => millionths / 1e6);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

/** Walks along a great circle, by vectors, which share no formula with the code under test. */
const walk = ({ lat, lng }, bearing: number, metres: number) => {
  const [sinLat, cosLat, sinLng, cosLng] = [lat, lng].flatMap(angle => [
    Math.sin(angle * RADIANS),
    Math.cos(angle * RADIANS),
  ]);
  const up = [cosLat * cosLng, cosLat * sinLng, sinLat];
  const north = [-sinLat * cosLng, -sinLat * sinLng, cosLat];
  const east = [-sinLng, cosLng, 0];
  const arc = metres / EARTH_RADIUS_M;
  const [x, y, z] = up.map(
    (value, axis) =>
      value * Math.cos(arc) +
      Math.sin(arc) *
        (north[axis] * Math.cos(bearing * RADIANS) + east[axis] * Math.sin(bearing * RADIANS)),
  );
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lng: Math.atan2(y, x) / RADIANS };
};

test('distances are right anywhere on Earth, across the date line and at the poles too', () => {
  fc.assert(
    fc.property(anywhere, fc.nat(359), fc.nat(5000), (from, bearing, metres) => {
      expect(
        Math.abs(metresBetween(from, walk(from, bearing, metres)) - metres),
      ).toBeLessThanOrEqual(1 + metres / 500);
    }),
    seeded,
  );
});

test('a point lies in its own cell, which is 0.05° each way and on the globe', () => {
  fc.assert(
    fc.property(anywhere, ({ lat, lng }) => {
      const { south, north, west, east } = cellOf({ lat, lng });
      for (const order of [
        [-90, south, lat, north, 90],
        [-180, west, lng, east, 180],
      ]) {
        expect(order.toSorted((a, b) => a - b)).toEqual(order);
        expect(order[3] - order[1]).toBeCloseTo(0.05, 9);
      }
    }),
    seeded,
  );
});

test('every phone in range of an incident is in range of its cell, and none 10 km away is', () => {
  fc.assert(
    fc.property(anywhere, fc.nat(359), fc.nat(1000), (incident, bearing, metres) => {
      const [near, far] = [metres, 10_000].map(distance => walk(incident, bearing, distance));
      expect(metresToCell(near, cellOf(incident))).toBeLessThanOrEqual(
        metresBetween(near, incident),
      );
      expect(metresToCell(far, cellOf(incident))).toBeGreaterThan(1000);
    }),
    seeded,
  );
});

test('the helper’s grid moves a point by at most half a square’s diagonal, and shows its neighbours alike', () => {
  fc.assert(
    fc.property(anywhere, fc.nat(359), (point, bearing) => {
      const shown = snapToHelperGrid(point);
      expect(metresBetween(point, shown)).toBeLessThanOrEqual(
        Math.abs(point.lat) > 89.9 ? 250 : 178,
      );
      expect(snapToHelperGrid(walk(shown, bearing, 100))).toEqual(shown);
    }),
    seeded,
  );
});
