import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { savePlace } from '../../api/places';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { SwitchRow } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { ChoiceTiles } from '../../components/forms/ChoiceTiles';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { FormField, FormProblem } from '../../components/forms/TextField';
import { DeletePlaceDialog } from '../../components/places/DeletePlaceDialog';
import { BeaconFields, WifiFields } from '../../components/places/MatchFields';
import { placeFormSchema, placeFormValues } from '../../components/places/placeForm';
import { WatcherFields } from '../../components/places/WatcherFields';
import { NO_WIFI_ON_IPHONE, PLACE_ICONS } from '../../content/places';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../types/navigation.types';
import { submitterOf } from '../../utils/failures';

export const PlaceFormScreen = ({ route, navigation }: ScreenProps<'PlaceForm'>): ReactNode => {
  const { place, imported } = route.params;
  const { device, server } = usePhone();
  const isIphone = device.platform === 'ios';
  const known = place ?? imported;
  const [isDeleting, setDeleting] = useState(false);
  const form = useForm({
    defaultValues: placeFormValues(known ?? { kind: isIphone ? 'beacon' : 'wifi' }),
    resolver: zodResolver(placeFormSchema),
  });
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const arrive = useController({ control, name: 'notifyArrive' }).field;
  const leave = useController({ control, name: 'notifyLeave' }).field;
  const submit = submitterOf(form, values => server.send(savePlace(place?.id, values)));

  const footer = (
    <>
      <FormProblem control={control} />
      <Button label="Save" onPress={submit} isBusy={form.formState.isSubmitting} />
    </>
  );
  return (
    <ScreenFrame title={place ? 'Edit Place' : 'Add Place'} footer={footer}>
      <ChoiceTiles
        label="Recognise it by"
        value={kind.value}
        onChange={kind.onChange}
        choices={[
          {
            value: 'wifi',
            label: 'Wi-Fi',
            icon: PLACE_ICONS.wifi,
            unavailable: isIphone ? 'Android only' : undefined,
          },
          { value: 'beacon', label: 'Beacon', icon: PLACE_ICONS.beacon },
        ]}
      />
      {kind.value === 'wifi' && isIphone && (
        <Banner
          tone="amber"
          icon="warning"
          title="Wi-Fi places work only on Android"
          message={NO_WIFI_ON_IPHONE}
        />
      )}
      {kind.value === 'wifi' ? <WifiFields form={form} /> : <BeaconFields form={form} />}

      <Section title="About this place">
        <FormField
          control={control}
          name="name"
          label="Place name"
          icon="place"
          autoCapitalize="words"
          placeholder="Such as Home"
        />
        <FormField
          control={control}
          name="floorLabel"
          label="Floor or flat (optional)"
          icon="apartment"
          placeholder="Such as flat 4B"
          hint="Added to an alarm that is raised here."
        />
      </Section>
      <WatcherFields form={form} placeId={place?.id} />
      <Section title="Tell them when I">
        <SwitchRow icon="login" title="Arrive" value={arrive.value} onChange={arrive.onChange} />
        <SwitchRow
          icon="logout"
          title="Leave"
          detail="Sent after 5 minutes away"
          value={leave.value}
          onChange={leave.onChange}
        />
      </Section>
      {place && (
        <Button
          kind="plainDanger"
          icon="delete"
          label="Delete this place"
          onPress={() => setDeleting(true)}
        />
      )}

      <LeaveGuard control={control} onSaved={navigation.goBack} />
      {place && isDeleting && (
        <DeletePlaceDialog
          place={place}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </ScreenFrame>
  );
};
