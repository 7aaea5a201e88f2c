import { DAY, MINUTE, SECOND } from '@earshot/protocol';
import { useTransition, type ReactNode } from 'react';
import { useControl } from './simulator';
import { Toggle } from './Toggle';
import { timeOfDay, useClock } from './useClock';

const SKIPS = { '+10 s': 10 * SECOND, '+1 min': MINUTE, '+5 min': 5 * MINUTE, '+1 day': DAY };

export const ClockPanel = (): ReactNode => {
  const { skip, steer } = window.simulator;
  const [isSkipping, startSkipping] = useTransition();
  return (
    <section className="card line wrap" aria-label="Clock">
      <b className="grow">{timeOfDay(useClock())}</b>
      <Toggle
        label="Pause"
        isOn={useControl().clock.pausedAt !== null}
        onChange={isPaused => void steer({ isPaused })}
      />
      {Object.entries(SKIPS).map(([label, ms]) => (
        <button key={label} disabled={isSkipping} onClick={() => startSkipping(() => skip(ms))}>
          {label}
        </button>
      ))}
    </section>
  );
};
