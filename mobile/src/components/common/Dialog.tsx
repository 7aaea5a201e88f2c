import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE, useStyles, type Palette } from '../../theme';
import { BigMessage, type BigMessageProps } from './BigMessage';
import { Button, type ButtonProps } from './Button';
import { Line } from './Layout';
import { Overlay } from './Overlay';

interface Props extends Omit<BigMessageProps, 'children'> {
  confirm: ButtonProps;
  closeLabel?: string;
  onClose(): void;
}

export const Dialog = ({
  confirm,
  closeLabel = 'Cancel',
  onClose,
  ...message
}: Props): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Overlay title={message.title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <BigMessage {...message}>
          <Line wrap gap="s">
            <Button inLine kind="outlined" label={closeLabel} onPress={onClose} />
            <Button inLine kind={message.tone === 'red' ? 'danger' : 'primary'} {...confirm} />
          </Line>
        </BigMessage>
      </ScrollView>
    </Overlay>
  );
};

export const DiscardDialog = ({
  onDiscard,
  onKeep,
}: {
  onDiscard(): void;
  onKeep(): void;
}): ReactNode => (
  <Dialog
    icon="edit-off"
    tone="amber"
    title="Discard your changes?"
    message="They have not been saved."
    closeLabel="Keep editing"
    onClose={onKeep}
    confirm={{ label: 'Discard', kind: 'danger', onPress: onDiscard }}
  />
);

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dialog: {
      flexGrow: 0,
      marginVertical: 'auto',
      marginHorizontal: SPACE.l,
      borderRadius: RADIUS.dialog,
      backgroundColor: palette.card,
    },
    content: { paddingHorizontal: SPACE.s, paddingTop: SPACE.s },
  });
