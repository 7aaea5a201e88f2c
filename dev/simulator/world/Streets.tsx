import type { ReactNode } from 'react';

const EDGE_M = 20_000;

/** The made-up town, for an SVG whose units are metres east and south of the origin. */
export const Streets = ({ hasNames }: { hasNames: boolean }): ReactNode => (
  <g className="streets">
    <pattern id="blocks" x={-40} y={0} width={80} height={80} patternUnits="userSpaceOnUse">
      <rect className="road" width={80} height={80} />
      <rect className="block" x={5} y={7} width={70} height={66} rx={3} />
      <path
        className="building"
        d="M10 13h26v18H10zM42 13h28v24H42zM10 38h20v29H10zM36 47h34v20H36z"
      />
    </pattern>
    <rect x={-EDGE_M} y={-EDGE_M} width={2 * EDGE_M} height={2 * EDGE_M} fill="url(#blocks)" />
    <rect className="grass" x={45} y={7} width={70} height={66} rx={3} />
    {hasNames && (
      <>
        <text x={-62} y={2}>
          High Street
        </text>
        <text x={-100} y={-18}>
          Home
        </text>
        <text x={94} y={-18}>
          School
        </text>
        <text x={94} y={16}>
          Playing field
        </text>
      </>
    )}
  </g>
);
