import { createRoot } from 'react-dom/client';
import { App } from '../../../mobile/src/App';
import { openSocketWith } from '../../../mobile/src/modules/network';
import { startPhone } from '../../../mobile/src/services/phone';
import type { PhoneId } from '../world/cast';
import './phone.css';
import { runPhone } from './runningPhone';
import { simulateDevice } from './simulatedDevice';
import { createStandInCamera } from './standInCamera';
import { StandInMap } from './StandInMap';

// The browser's counterpart of mobile/index.js. Each phone is a frame of the simulator's page.

const { world, clock, control, countRequest } = window.parent.simulator;
const id = window.name as PhoneId;
const { runId, tokens } = control.getState();
const running = runPhone(world, id, clock);
addEventListener('pagehide', running.kill);

const addToPage = (properties: Partial<HTMLElement>): HTMLElement =>
  document.body.appendChild(Object.assign(document.createElement('div'), properties));
const announcer = addToPage({ className: 'announcer', ariaLive: 'polite' });
const stored = (key: string): string => `${runId}/${id}/${key}`;

const isSeeded = tokens[id] !== undefined && localStorage.getItem(stored('preferences')) === null;

const phone = startPhone(
  simulateDevice(running, {
    serverUrl: location.origin,
    firstToken: tokens[id],
    wire: { fetch: countRequest, openSocket: openSocketWith(WebSocket) },
    storage: {
      getItem: async key => localStorage.getItem(stored(key)),
      setItem: async (key, value) => localStorage.setItem(stored(key), value),
      removeItem: async key => localStorage.removeItem(stored(key)),
    },
    announce: text => void (announcer.dataset.text = text),
    reportCrash: error => reportError(error),
    StreetMap: StandInMap,
    QrScanner: createStandInCamera(world),
  }),
);
if (isSeeded) (await phone).stores.preferences.setState({ isOnboarded: true });

createRoot(addToPage({ id: 'app' })).render(<App phone={phone} />);
