import { isolated, type Contact } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { myContacts, orderContacts, removeContact } from '../../api/contacts';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { SPACE } from '../../theme';
import { DeleteDialog } from '../common/DeleteDialog';
import { ContactCard, type ContactTask } from './ContactCard';
import { ContactSheet } from './ContactSheet';
import { MoveSheet } from './MoveSheet';

interface Props {
  contacts: Contact[];
  scrollRef: AnimatedRef<ScrollView>;
}

export const ContactList = ({ contacts, scrollRef }: Props): ReactNode => {
  const { server } = usePhone();
  const [open, setOpen] = useState<{ task: ContactTask; id: string } | null>(null);
  const contact = contacts.find(({ id }) => id === open?.id);
  const close = (): void => setOpen(null);

  const reorder = useAction(async (ordered: Contact[]) => {
    server.put(myContacts, ordered);
    try {
      server.put(myContacts, await server.send(orderContacts(ordered.map(({ id }) => id))));
    } catch (failure) {
      server.put(myContacts, contacts);
      throw failure;
    }
  });

  return (
    <>
      <Sortable.Grid
        data={contacts}
        rowGap={SPACE.m}
        customHandle
        overDrag="vertical"
        dragActivationDelay={120}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorder.run(data)}
        renderItem={({ item }) => (
          <ContactCard contact={item} onTask={task => setOpen({ task, id: item.id })} />
        )}
      />
      {contact && open?.task === 'edit' && <ContactSheet contact={contact} onClose={close} />}
      {contact && open?.task === 'move' && (
        <MoveSheet contact={contact} contacts={contacts} onReorder={reorder.run} onClose={close} />
      )}
      {contact && open?.task === 'delete' && (
        <DeleteDialog
          title={`Delete ${isolated(contact.name)}?`}
          message="They will no longer be told of your alarms."
          call={removeContact(contact.id)}
          onClose={close}
        />
      )}
    </>
  );
};
