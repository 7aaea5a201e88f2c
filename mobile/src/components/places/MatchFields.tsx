import { beaconSchema } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PLACE_ICONS } from '../../content/places';
import { usePhone } from '../../hooks/usePhone';
import { Column, Line } from '../common/Layout';
import { FormField } from '../forms/TextField';
import { NearbyList } from './NearbyList';
import type { PlaceFormPart } from './placeForm';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

export const WifiFields = ({ form }: PlaceFormPart): ReactNode => {
  const { wifi, platform } = usePhone().device;
  const scan = async () => {
    const fresh = await wifi.scan();
    // Android rations scans, and its last list is good enough to pick from.
    const names = fresh ?? (await wifi.cachedNames());
    if (!fresh && names.length === 0) return null;
    return names.map(name => ({
      title: name,
      pick: () => form.setValue('ssid', name, AS_IF_TYPED),
    }));
  };
  return (
    <>
      {platform === 'android' && (
        <NearbyList
          things="Wi-Fi networks"
          icon={PLACE_ICONS.wifi}
          scansAtOnce={!form.getValues('ssid')}
          scan={scan}
        />
      )}
      <FormField
        control={form.control}
        name="ssid"
        label="Wi-Fi name"
        icon="wifi"
        autoCapitalize="none"
        hint="Exactly as it is spelled. The phone only has to see it, not join it."
      />
    </>
  );
};

export const BeaconFields = ({ form }: PlaceFormPart): ReactNode => {
  const { beacons, platform } = usePhone().device;
  const { control } = form;
  const scan = async () => {
    const typedUuid = beaconSchema.shape.uuid.safeParse(form.getValues('beaconUuid')).data;
    const heard = await beacons.scan(typedUuid ? [typedUuid] : []);
    return (
      heard &&
      heard.map(({ uuid, major, minor }) => ({
        title: `Beacon ${major} / ${minor}`,
        detail: uuid,
        pick() {
          form.setValue('beaconUuid', uuid, AS_IF_TYPED);
          form.setValue('major', String(major), AS_IF_TYPED);
          form.setValue('minor', String(minor), AS_IF_TYPED);
        },
      }))
    );
  };
  return (
    <>
      <NearbyList
        things="beacons"
        icon={PLACE_ICONS.beacon}
        scansAtOnce={!form.getValues('beaconUuid')}
        scan={scan}
      />
      <FormField
        control={control}
        name="beaconUuid"
        label="Beacon UUID"
        icon="tag"
        autoCapitalize="none"
        hint={
          platform === 'ios'
            ? 'An iPhone finds another maker’s beacon only once its UUID is typed here.'
            : 'Printed on the beacon, with its major and minor.'
        }
      />
      <Line style={styles.numbers}>
        <Column fill>
          <FormField
            control={control}
            name="major"
            label="Major"
            icon="tag"
            keyboardType="number-pad"
          />
        </Column>
        <Column fill>
          <FormField
            control={control}
            name="minor"
            label="Minor"
            icon="tag"
            keyboardType="number-pad"
          />
        </Column>
      </Line>
    </>
  );
};

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' } });
