import type { Place } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  NO_WIFI_ON_IPHONE,
  PLACE_ICONS,
  describeMatch,
  describePresence,
  describeWatchers,
} from '../../content/places';
import { usePhone } from '../../hooks/usePhone';
import { presenceKey } from '../../services/places/placeWatchService';
import { firstPresence } from '../../services/places/presenceRules';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardActions } from '../common/CardActions';
import { Disc } from '../common/Disc';
import { Hint } from '../common/Hint';
import { Column, Line } from '../common/Layout';
import { Pill } from '../common/Pill';
import { DeletePlaceDialog } from './DeletePlaceDialog';

const ANDROID_ONLY = { label: 'Android only', tone: 'amber', detail: NO_WIFI_ON_IPHONE } as const;

export const PlaceCard = ({
  place,
  isWatchedHere,
}: {
  place: Place;
  isWatchedHere: boolean;
}): ReactNode => {
  const navigation = useNavigation();
  const { device, stores } = usePhone();
  const [isDeleting, setDeleting] = useState(false);
  const judgedHere = useStore(
    stores.presences,
    ({ byPlace }) => isWatchedHere && byPlace[presenceKey(place)],
  );
  const cannotScan = isWatchedHere && place.kind === 'wifi' && device.platform === 'ios';
  const { detail, ...pill } = cannotScan
    ? ANDROID_ONLY
    : describePresence(judgedHere || firstPresence(place), place, device.clock.now());

  return (
    <Card role="group" aria-label={place.name}>
      <Line>
        <Disc icon={PLACE_ICONS[place.kind]} />
        <Column fill>
          <AppText variant="title">{place.name}</AppText>
          <Hint>{describeMatch(place)}</Hint>
        </Column>
      </Line>
      <Line wrap gap="s">
        <Pill {...pill} />
        <Hint>{detail}</Hint>
      </Line>
      <AppText variant="secondary">{describeWatchers(place)}</AppText>
      <CardActions
        of={place.name}
        first={[
          {
            icon: 'share',
            label: 'Share',
            onPress: () => navigation.navigate('SharePlace', { place }),
          },
        ]}
        onEdit={() => navigation.navigate('PlaceForm', { place })}
        onDelete={() => setDeleting(true)}
      />
      {isDeleting && <DeletePlaceDialog place={place} onClose={() => setDeleting(false)} />}
    </Card>
  );
};
