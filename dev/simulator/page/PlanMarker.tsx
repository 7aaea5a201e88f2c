import { formatDistance } from '@earshot/protocol';
import type { PointerEvent, ReactNode } from 'react';
import { RANGE_M, THINGS, type ThingId } from '../world/cast';
import { moveThing } from '../world/worldStore';
import { useWorld } from './simulator';

interface Props {
  id: ThingId;
  /** Metres in one unit of the drawing. */
  zoom: number;
  view: { width: number; height: number };
  onGrab(): void;
}

const MARGIN = { across: 20, up: 14 };

const kindOf = (thing: (typeof THINGS)[ThingId]): keyof typeof RANGE_M | 'phone' => {
  if ('buttonId' in thing) return 'button';
  if ('account' in thing) return 'phone';
  return thing.ssid ? 'wifi' : 'beacon';
};

/** One that is out of view waits at the edge, with its distance. */
export const PlanMarker = ({ id, zoom, view, onGrab }: Props): ReactNode => {
  const positions = useWorld('positions');
  const inHand = useWorld('inHand');
  const { east, north } = positions[id];
  const kind = kindOf(THINGS[id]);
  const shrink = Math.max(
    zoom,
    Math.abs(east) / (view.width / 2 - MARGIN.across),
    Math.abs(north) / (view.height / 2 - MARGIN.up),
  );
  const distance = shrink > zoom * 1.3 ? ` · ${formatDistance(Math.hypot(east, north))}` : '';

  const grab = ({ currentTarget, pointerId }: PointerEvent): void => {
    currentTarget.setPointerCapture(pointerId);
    onGrab();
  };
  const drag = ({
    currentTarget,
    pointerId,
    clientX,
    clientY,
  }: PointerEvent<SVGGElement>): void => {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const toPlan = currentTarget.ownerSVGElement?.getScreenCTM()?.inverse();
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(toPlan);
    moveThing(window.simulator.world, id, { east: x * zoom, north: -y * zoom });
  };

  return (
    <g
      className={`marker ${kind}`}
      data-thing={id}
      data-in-hand={id === inHand}
      transform={`translate(${east / shrink} ${-north / shrink})`}
      onPointerDown={grab}
      onPointerMove={drag}
    >
      {kind !== 'phone' && !distance && <circle className="range" r={RANGE_M[kind] / zoom} />}
      {kind === 'phone' ? (
        <rect className="body" x={-3.5} y={-5.5} width={7} height={11} rx={2} />
      ) : (
        <circle className="body" r={4} />
      )}
      <text y={kind === 'phone' ? 12 : -7}>
        {THINGS[id].label}
        {distance}
      </text>
    </g>
  );
};
