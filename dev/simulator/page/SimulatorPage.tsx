import type { ReactNode } from 'react';
import icon from '../../../mobile/assets/icon.svg';
import { BUTTON_NAMES, TEST_PIN } from '../world/cast';
import { ButtonPanel } from './ButtonPanel';
import { ClockPanel } from './ClockPanel';
import { HandsetPanel } from './HandsetPanel';
import { MessagesPanel } from './MessagesPanel';
import { PhoneFrames } from './PhoneFrames';
import { useControl } from './simulator';
import { StreetPlan } from './StreetPlan';

export const SimulatorPage = (): ReactNode => (
  <>
    <div className="column">
      <header className="card intro">
        <div className="line spread">
          <h1 className="line">
            <img src={icon} alt="" /> Earshot simulator
          </h1>
          <button onClick={() => void window.simulator.steer({ startOver: true })}>
            Start over
          </button>
        </div>
        <ol>
          <li>Hold Maya’s button for 3 seconds. Ten seconds later the texts go out.</li>
          <li>Open the live map from a text, then drag the button and a phone.</li>
          <li>
            Cancel the alarm on Maya’s phone. Everyone’s PIN is <b>{TEST_PIN}</b>.
          </li>
        </ol>
      </header>
      {useControl().isServerDown && (
        <p className="card trouble" role="alert">
          The server is not answering. Is “npm run dev” still running?
        </p>
      )}
      <section className="card" aria-label="Buttons">
        {BUTTON_NAMES.map(name => (
          <ButtonPanel key={name} name={name} />
        ))}
      </section>
      <StreetPlan />
      <ClockPanel />
    </div>
    <PhoneFrames />
    <div className="column">
      <HandsetPanel />
      <MessagesPanel />
    </div>
  </>
);
