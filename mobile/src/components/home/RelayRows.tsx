import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { usePhone, usePreference, useStatus } from '../../hooks/usePhone';
import type { Status } from '../../stores/statusStore';
import { Row, SwitchRow } from '../common/Row';

export const RADIO_WORDING: Record<Status['radio'], string> = {
  scanning: 'Scanning for buttons nearby',
  starting: 'Starting…',
  off: 'Off. This phone hears no buttons, not even yours, and may get no notifications.',
  bluetoothOff: 'Not scanning: Bluetooth is off',
  locationOff: 'Not scanning: location is off',
  unauthorized: 'Not scanning: a permission is missing',
  unsupported: 'Not scanning: this phone lacks Bluetooth Low Energy',
  failed: 'Not scanning: Bluetooth failed. Trying again…',
};

export const RelayRows = (): ReactNode => {
  const { device, stores } = usePhone();
  const isRelayOn = usePreference('isRelayOn');
  const radio = useStatus('radio');
  const isForegroundOnly = !useStatus('worksInBackground') && radio === 'scanning';
  const isBatteryRestricted = useStatus('isBatteryRestricted');
  const openSettings = useAction(device.permissions.openSettings);
  const toneWhenOn = radio === 'scanning' && !isForegroundOnly ? 'green' : 'amber';

  return (
    <>
      <SwitchRow
        icon="sensors"
        tone={isRelayOn ? toneWhenOn : 'grey'}
        title="Relay"
        detail={isForegroundOnly ? 'Scanning only while Earshot is open' : RADIO_WORDING[radio]}
        value={isRelayOn}
        onChange={isOn => stores.preferences.setState({ isRelayOn: isOn })}
      />
      {isRelayOn && isBatteryRestricted && (
        <Row
          icon="battery-alert"
          tone="amber"
          title="Android may stop the relay"
          detail="Switch off battery optimisation for Earshot. Scanning does use some battery."
          onPress={() => openSettings.run('battery')}
        />
      )}
    </>
  );
};
