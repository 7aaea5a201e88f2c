import { LIMITS } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { myAccount } from '../../api/account';
import { myPlaces } from '../../api/places';
import { Banner } from '../../components/common/Banner';
import { BigMessage } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { Hint } from '../../components/common/Hint';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { PlaceCard } from '../../components/places/PlaceCard';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import { usePolled } from '../../hooks/useServerData';

export const PlacesScreen = (): ReactNode => {
  const navigation = useNavigation();
  const takeOver = useAction(usePhone().placeWatch.takeOver);
  const isWatchedHere = usePolled(myAccount).data?.watchesPlaces !== false;
  const query = usePolled(myPlaces);
  const places = useScreenfulFirst(query.data);
  const isFull = query.data?.length === LIMITS.places;

  return (
    <ScreenFrame isTab title="Safe Places">
      <Button
        icon="add-location-alt"
        label="Add Place"
        disabled={isFull}
        onPress={() => navigation.navigate('PlaceForm', {})}
      />
      <Button
        kind="outlined"
        icon="qr-code"
        label="Import Shared Place"
        disabled={isFull}
        onPress={() => navigation.navigate('ImportPlace', {})}
      />
      {isFull && <Hint centred>You can have up to {LIMITS.places} places.</Hint>}
      {!isWatchedHere && (
        <Banner
          tone="amber"
          icon="phonelink-erase"
          title="Your places do not follow this phone"
          message="Its comings and goings tell your watchers nothing."
        >
          <Button label="Follow this phone" onPress={takeOver.run} isBusy={takeOver.isBusy} />
        </Banner>
      )}
      {!places && <Loading query={query} />}
      {places?.length === 0 && (
        <BigMessage
          icon="place"
          title="No safe places yet"
          message="Family can get a text when this phone reaches or leaves home, school or work. A place is known by its Wi-Fi or beacon, so nobody is tracked."
        />
      )}
      {places && places.length > 0 && (
        <Section title="Your places">
          {isWatchedHere && <Hint>They follow this phone, not a button.</Hint>}
          {places.map(place => (
            <PlaceCard key={place.id} place={place} isWatchedHere={isWatchedHere} />
          ))}
        </Section>
      )}
    </ScreenFrame>
  );
};
