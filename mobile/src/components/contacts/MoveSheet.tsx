import { isolated, type Contact } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Line } from '../common/Layout';
import { Sheet } from '../common/Sheet';

interface Props {
  contact: Contact;
  contacts: Contact[];
  onReorder(contacts: Contact[]): void;
  onClose(): void;
}

/** Reordering for those who cannot drag. */
export const MoveSheet = ({ contact, contacts, onReorder, onClose }: Props): ReactNode => {
  const index = contacts.indexOf(contact);
  const place = `${isolated(contact.name)} is number ${index + 1} of ${contacts.length}.`;
  useAnnouncement(place);

  const moveTo = (to: number): void => {
    const others = contacts.filter(other => other !== contact);
    onReorder([...others.slice(0, to), contact, ...others.slice(to)]);
  };

  return (
    <Sheet title="Change the order" onClose={onClose}>
      <AppText>{place}</AppText>
      <Line wrap>
        <Button
          inLine
          kind="outlined"
          icon="arrow-upward"
          label="Move up"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Button
          inLine
          kind="outlined"
          icon="arrow-downward"
          label="Move down"
          disabled={index === contacts.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </Line>
    </Sheet>
  );
};
