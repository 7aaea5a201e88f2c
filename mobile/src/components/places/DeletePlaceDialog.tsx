import { isolated, type Place } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { removePlace } from '../../api/places';
import { DeleteDialog } from '../common/DeleteDialog';

interface Props {
  place: Place;
  onClose(): void;
  onDeleted?(): void;
}

export const DeletePlaceDialog = ({ place, ...exits }: Props): ReactNode => (
  <DeleteDialog
    title={`Delete ${isolated(place.name)}?`}
    message="Its watchers will no longer hear when you arrive or leave."
    call={removePlace(place.id)}
    {...exits}
  />
);
