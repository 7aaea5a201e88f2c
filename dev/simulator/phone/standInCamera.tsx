import { appLink, parseAppLink } from '@earshot/protocol';
import type { Device } from '../../../mobile/src/types/device.types';
import { BUTTONS, PHONES } from '../world/cast';
import type { World } from '../world/worldStore';

/** A list of the QR codes that there are to point a camera at. */
export const createStandInCamera = (world: World): Device['QrScanner'] =>
  function StandInCamera({ onScanned }) {
    const codes = new Map([['A café’s menu', 'https://example.com/menu']]);
    for (const { label, buttonId } of Object.values(BUTTONS))
      codes.set(`${label}: packaging`, appLink('button', buttonId));
    for (const { phone, text } of world.getState().handovers) {
      const link = parseAppLink(text);
      if (link?.kind === 'place')
        codes.set(`The place that ${PHONES[phone].label} shared`, appLink('place', link.value));
    }
    return (
      <div className="camera">
        {[...codes].reverse().map(([label, text]) => (
          <button key={label} onClick={() => onScanned(text)}>
            {label}
          </button>
        ))}
      </div>
    );
  };
