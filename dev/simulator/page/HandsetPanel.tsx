import type { ReactNode } from 'react';
import type { Notice, PermissionName } from '../../../mobile/src/types/device.types';
import { PHONES, PHONE_IDS, emailOf } from '../world/cast';
import { changeHandset, type Handset } from '../world/worldStore';
import { useWorld } from './simulator';
import { Toggle } from './Toggle';

const SWITCHES = [
  ['isOn', 'Power'],
  ['isAirplaneMode', 'Airplane mode'],
  ['isBluetoothOn', 'Bluetooth'],
  ['isWifiOn', 'Wi-Fi'],
  ['isLocationOn', 'Location'],
] as const;

const PERMISSIONS: [PermissionName, string][] = [
  ['bluetooth', 'Bluetooth'],
  ['location', 'Location'],
  ['backgroundLocation', 'Always'],
  ['notifications', 'Notifications'],
  ['camera', 'Camera'],
];

const TONES: Record<Notice['tone'], string> = {
  urgent: 'Loud',
  discreet: 'Silent',
  nudge: 'One buzz',
  ordinary: 'Chime',
};

export const HandsetPanel = (): ReactNode => {
  const { world } = window.simulator;
  const handsets = useWorld('handsets');
  const inHand = useWorld('inHand');
  const isSmallScreen = useWorld('isSmallScreen');
  const handset = handsets[inHand];
  const change = (to: Partial<Handset>): void => changeHandset(world, inHand, to);
  const tap = (notice: Notice): void =>
    change({
      isOn: true,
      tapped: notice.target,
      notices: handset.notices.filter(other => other !== notice),
    });

  return (
    <>
      <section className="card" aria-label="Phones">
        <div className="people">
          {PHONE_IDS.map(id => (
            <button
              key={id}
              aria-pressed={id === inHand}
              onClick={() => world.setState({ inHand: id })}
            >
              <b>{PHONES[id].label}</b> <small className="block">{PHONES[id].role}</small>
              {handsets[id].notices.length > 0 && (
                <span className="count">{handsets[id].notices.length}</span>
              )}
            </button>
          ))}
        </div>
        <fieldset className="line wrap">
          <legend>Switches</legend>
          {SWITCHES.map(([name, label]) => (
            <Toggle
              key={name}
              label={label}
              isOn={handset[name]}
              onChange={isOn => change({ [name]: isOn })}
            />
          ))}
          <Toggle
            label="iPhone"
            isOn={handset.platform === 'ios'}
            onChange={isOn => change({ platform: isOn ? 'ios' : 'android' })}
          />
          <Toggle
            label="Small screen"
            isOn={isSmallScreen}
            onChange={isOn => world.setState({ isSmallScreen: isOn })}
          />
        </fieldset>
        <fieldset className="line wrap">
          <legend>Permissions</legend>
          {PERMISSIONS.map(([name, label]) => (
            <Toggle
              key={name}
              label={label}
              isOn={handset.permissions[name] ?? true}
              onChange={isOn => change({ permissions: { ...handset.permissions, [name]: isOn } })}
            />
          ))}
        </fieldset>
        <small>
          {PHONES[inHand].account
            ? `Signs in as ${emailOf(inHand)}.`
            : 'Sign in with any address. Its code appears under Messages.'}
        </small>
      </section>
      {handset.notices.length > 0 && (
        <section className="card" aria-label="Notifications">
          <h2>Notifications on this phone</h2>
          {handset.notices.map(notice => (
            <button key={notice.id} className="notice" onClick={() => tap(notice)}>
              <span className="line spread">
                <b>{notice.title}</b> <small>{TONES[notice.tone]}</small>
              </span>{' '}
              {notice.body}
            </button>
          ))}
        </section>
      )}
    </>
  );
};
