import { getDistance } from 'geolib';

export interface Point {
  lat: number;
  lng: number;
}

export interface Cell {
  south: number;
  west: number;
  north: number;
  east: number;
}

const CELLS_PER_DEGREE = 20;
const METRES_PER_DEGREE = 111_320;
const RADIANS = Math.PI / 180;

/** Before accepting, a helper sees only the middle of a square of this size. */
export const HELPER_GRID_M = 250;

const wrapLongitude = (lng: number): number => ((((lng + 180) % 360) + 360) % 360) - 180;
const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const metresBetween = (a: Point, b: Point): number =>
  getDistance({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng });

/** The 0.05° cell that holds a point: all that a probe says about where help is needed. */
export const cellOf = ({ lat, lng }: Point): Cell => {
  const row = Math.min(Math.floor(lat * CELLS_PER_DEGREE), 90 * CELLS_PER_DEGREE - 1);
  const column = Math.min(Math.floor(lng * CELLS_PER_DEGREE), 180 * CELLS_PER_DEGREE - 1);
  return {
    south: row / CELLS_PER_DEGREE,
    north: (row + 1) / CELLS_PER_DEGREE,
    west: column / CELLS_PER_DEGREE,
    east: (column + 1) / CELLS_PER_DEGREE,
  };
};

export const metresToCell = (point: Point, cell: Cell): number => {
  const middle = (cell.west + cell.east) / 2;
  const lng = clamp(middle + wrapLongitude(point.lng - middle), cell.west, cell.east);
  // The nearest point of a meridian lies poleward of our own latitude.
  const nearestLat = Math.atan2(
    Math.sin(point.lat * RADIANS),
    Math.cos(point.lat * RADIANS) * Math.cos((point.lng - lng) * RADIANS),
  );
  return metresBetween(point, { lat: clamp(nearestLat / RADIANS, cell.south, cell.north), lng });
};

/** The grid is fixed, so asking again reveals nothing more. */
export const snapToHelperGrid = (point: Point): Point => {
  const middleOf = (value: number, span: number, parts: number): number =>
    (Math.min(Math.floor((value / span + 0.5) * parts), parts - 1) + 0.5) * (span / parts) -
    span / 2;
  const squaresPerDegree = METRES_PER_DEGREE / HELPER_GRID_M;
  const lat = middleOf(point.lat, 180, Math.round(180 * squaresPerDegree));
  const columns = Math.round(360 * squaresPerDegree * Math.cos(lat * RADIANS));
  return { lat, lng: middleOf(point.lng, 360, columns) };
};

export interface Offset {
  east: number;
  north: number;
}

/** Metres from `origin`, for drawing a neighbourhood to scale. */
export const offsetFrom = (origin: Point, point: Point): Offset => ({
  east: wrapLongitude(point.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS),
  north: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const pointAt = (origin: Point, { east, north }: Offset): Point => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lng: wrapLongitude(origin.lng + east / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
});
