import { formatDistance, type Offset } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { BUTTONS, SPOTS, THINGS, type ThingId } from '../world/cast';
import { Streets } from '../world/Streets';
import { moveThing } from '../world/worldStore';
import { PlanMarker } from './PlanMarker';

const ZOOMS = { Street: 1, District: 10, Town: 50 };
const STREET_VIEW = { width: 260, height: 210, barM: 30 };

export const StreetPlan = (): ReactNode => {
  const [zoom, setZoom] = useState(ZOOMS.Street);
  const [chosen, setChosen] = useState<ThingId>('owner');
  const { width, height, barM } = STREET_VIEW;

  // A button goes a few steps aside, so that a phone does not hide it.
  const moveTo = ({ east, north }: Offset): void =>
    moveThing(window.simulator.world, chosen, { east: east + (chosen in BUTTONS ? 16 : 0), north });

  return (
    <section className="card plan" aria-label="Street plan">
      <svg
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        role="img"
        aria-label="Drag phones, buttons, networks and beacons, or move them with the menus below."
      >
        <g transform={`scale(${1 / zoom})`}>
          <Streets hasNames={zoom === ZOOMS.Street} />
        </g>
        {(Object.keys(THINGS) as ThingId[]).map(id => (
          <PlanMarker
            key={id}
            id={id}
            zoom={zoom}
            view={STREET_VIEW}
            onGrab={() => setChosen(id)}
          />
        ))}
        <g className="scale" transform={`translate(${6 - width / 2} ${height / 2 - 5})`}>
          <path d={`M0 -2v2h${barM}v-2`} />
          <text x={barM / 2} y={-3}>
            {formatDistance(barM * zoom)}
          </text>
        </g>
      </svg>
      <div className="line wrap">
        <select
          aria-label="What to move"
          value={chosen}
          onChange={({ target }) => setChosen(target.value as ThingId)}
        >
          {Object.entries(THINGS)
            .reverse()
            .map(([id, { label }]) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
        </select>
        <select
          aria-label="Move to"
          className="grow"
          value=""
          onChange={({ target }) => moveTo(SPOTS[target.value as keyof typeof SPOTS])}
        >
          <option value="" disabled>
            Move to…
          </option>
          {Object.keys(SPOTS).map(spot => (
            <option key={spot}>{spot}</option>
          ))}
        </select>
        <select
          aria-label="Zoom"
          value={zoom}
          onChange={({ target }) => setZoom(Number(target.value))}
        >
          {Object.entries(ZOOMS).map(([label, value]) => (
            <option key={label} value={value}>
              Zoom: {label}
            </option>
          ))}
        </select>
      </div>
    </section>
  );
};
