import { isRegionCode } from '@earshot/protocol';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import { useState, type ReactNode } from 'react';
import { changeAccount } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { Hint } from '../common/Hint';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { TextField } from '../forms/TextField';

const NAMES: Record<string, string> = countryNames;
const REGION_CODES = Object.keys(NAMES).filter(isRegionCode);
const MOST_SHOWN = 8;

export const regionName = (code: string): string => NAMES[code] ?? code;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toUpperCase();

const findRegions = (typed: string): string[] => {
  const wanted = plain(typed);
  const placeIn = (code: string): number =>
    code === wanted ? 0 : plain(regionName(code)).indexOf(wanted);
  return REGION_CODES.filter(code => placeIn(code) >= 0)
    .sort((a, b) => placeIn(a) - placeIn(b))
    .slice(0, MOST_SHOWN);
};

export const RegionSheet = ({ onClose }: { onClose(): void }): ReactNode => {
  const { device, server } = usePhone();
  const [typed, setTyped] = useState('');
  const choose = useAction((regionCode: string) =>
    server.send(changeAccount({ regionCode })).then(onClose),
  );
  const detected = device.identity.regionCode();
  const codes = plain(typed) ? findRegions(typed) : REGION_CODES.filter(code => code === detected);

  return (
    <Sheet title="Change your region" onClose={onClose}>
      <TextField
        label="Search for a country"
        icon="search"
        value={typed}
        onChangeText={setTyped}
        hint="Phone numbers are read as this country’s. Its police are texted when an alarm has no location."
      />
      {codes.map(code => (
        <Row
          key={code}
          icon="public"
          title={regionName(code)}
          detail={code === detected ? 'From this phone’s settings' : null}
          onPress={() => choose.run(code)}
        />
      ))}
      {typed && codes.length === 0 ? <Hint>No country matches. Try its English name.</Hint> : null}
    </Sheet>
  );
};
