import { formatPhoneNumber, type Contact } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardActions } from '../common/CardActions';
import { Disc } from '../common/Disc';
import { Hint } from '../common/Hint';
import { Icon } from '../common/Icon';
import { Column, Line } from '../common/Layout';
import { Pill } from '../common/Pill';

export type ContactTask = 'edit' | 'delete' | 'move';

interface Props {
  contact: Contact;
  onTask(task: ContactTask): void;
}

export const ContactCard = ({ contact, onTask }: Props): ReactNode => {
  const call = useAction(usePhone().device.links.call);
  const { name, phoneE164 } = contact;
  return (
    <Card role="group" aria-label={name}>
      <Line>
        <Disc name={name} />
        <Column fill>
          <AppText variant="title">{name}</AppText>
          <Line wrap gap="s">
            <Hint>{formatPhoneNumber(phoneE164)}</Hint>
            {contact.isOwnNumber && <Pill label="You" tone="grey" />}
            {contact.appLink && <Pill label="Has app" tone="blue" />}
            {contact.textsStopped && <Pill label="Replied STOP" tone="red" />}
            {contact.lastTextFailed && <Pill label="Last text failed" tone="red" />}
          </Line>
        </Column>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-indicator" />
          </View>
        </Sortable.Handle>
      </Line>
      <CardActions
        of={name}
        first={[
          { icon: 'call', label: 'Call', onPress: () => call.run(phoneE164) },
          { icon: 'swap-vert', label: 'Move', onPress: () => onTask('move') },
        ]}
        onEdit={() => onTask('edit')}
        onDelete={() => onTask('delete')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ handle: { padding: SPACE.m, marginRight: -SPACE.m } });
