import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { DiscardDialog } from './Dialog';
import { IconButton } from './IconButton';
import { Column, Line } from './Layout';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  /** Closing then asks first. */
  hasChanges?: boolean;
  save?: Partial<ButtonProps> & { onPress(): void };
  children: ReactNode;
}

export const Sheet = ({ title, onClose, hasChanges, save, children }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom;
  const [isAsking, setAsking] = useState(false);
  const close = (): void => (hasChanges ? setAsking(true) : onClose());

  return (
    <Overlay title={title} onClose={close}>
      <Column fill onStartShouldSetResponder={() => true} onResponderRelease={close} />
      <View style={[styles.sheet, isAsking && styles.putAway, { paddingBottom }]}>
        <Line style={styles.header}>
          <AppText variant="header" role="heading">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={close} />
        </Line>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {save && (
          <Line wrap style={styles.footer}>
            <Button inLine kind="outlined" label="Cancel" onPress={close} />
            <Button inLine label="Save" {...save} />
          </Line>
        )}
      </View>
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Overlay>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      boxShadow: `0 -1px 0 ${palette.border}`,
      backgroundColor: palette.page,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    putAway: { display: 'none' },
    header: {
      minHeight: SIZE.header,
      justifyContent: 'space-between',
      paddingLeft: SPACE.l,
      paddingRight: SPACE.s,
      borderBottomWidth: 1,
      borderColor: palette.border,
    },
    content: { padding: SPACE.l, gap: SPACE.m },
    footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  });
