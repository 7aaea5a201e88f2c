import { DURATIONS, SECOND, groupCode, listOf } from '@earshot/protocol';
import { useEffect, useState, type ReactNode } from 'react';
import icon from '../../../mobile/assets/icon.svg';
import { BUTTONS, PHONES, PHONE_IDS, RANGE_M, type ButtonName } from '../world/cast';
import { changeButton, metresApart, pressButton } from '../world/worldStore';
import { useWorld } from './simulator';
import { useClock } from './useClock';

export const ButtonPanel = ({ name }: { name: ButtonName }): ReactNode => {
  const { world, clock } = window.simulator;
  const positions = useWorld('positions');
  const { label, buttonId } = BUTTONS[name];
  const { until, isTest, batteryPct } = useWorld('buttons')[name];
  const secondsLeft = Math.ceil((until - useClock()) / SECOND);
  const inRange = PHONE_IDS.filter(
    phone => metresApart({ positions }, phone, name) <= RANGE_M.button,
  );

  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!isHeld) return undefined;
    return clock.after(DURATIONS.hold, () => {
      setHeld(false);
      pressButton(world, name, clock.now());
    });
  }, [clock, isHeld, name, world]);
  const letGo = (): void => setHeld(false);

  const activity =
    secondsLeft > 0
      ? `${isTest ? 'Test' : 'Alarm'} on the air for ${Math.min(secondsLeft, 60)} s`
      : 'Silent';
  return (
    <div className="line" role="group" aria-label={label}>
      <button
        className="panic"
        aria-label={`Hold ${label}`}
        data-held={isHeld}
        data-alarm={secondsLeft > 0 && !isTest}
        onPointerDown={() => setHeld(true)}
        onPointerUp={letGo}
        onPointerLeave={letGo}
        onKeyDown={({ key, repeat }) =>
          (key === ' ' || key === 'Enter') && !repeat && setHeld(true)
        }
        onKeyUp={letGo}
      >
        <img src={icon} alt="" />
      </button>
      <div className="grow">
        <b>{label}</b> <small>{groupCode(buttonId)}</small>
        <small className="block">{isHeld ? 'Keep holding…' : activity}</small>
        <small className="block">
          In range: {listOf(inRange.map(phone => PHONES[phone].label)) || 'nobody'}
        </small>
      </div>
      <div className="stack">
        <button onClick={() => pressButton(world, name, clock.now(), true)}>Test press</button>
        <select
          aria-label="Battery"
          value={batteryPct ?? ''}
          onChange={({ target }) =>
            changeButton(world, name, { batteryPct: Number(target.value) || null })
          }
        >
          <option value="87">Battery 87%</option>
          <option value="15">Battery 15%</option>
          <option value="">No reading</option>
        </select>
      </div>
    </div>
  );
};
