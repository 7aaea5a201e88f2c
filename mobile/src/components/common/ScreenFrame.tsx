import { useNavigation } from '@react-navigation/native';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStatus } from '../../hooks/usePhone';
import { SIZE, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Line } from './Layout';

interface Props {
  title: string;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  headerAction?: ReactNode;
  /** The screen has its own words for having no connection. */
  explainsOffline?: boolean;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  scroll?: Pick<ComponentPropsWithRef<typeof ScrollView>, 'ref' | 'scrollEnabled'>;
  children: ReactNode;
}

export const ScreenFrame = ({
  title,
  isTab,
  headerAction,
  explainsOffline,
  footer,
  scroll,
  children,
}: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isOnline = useStatus('isOnline');
  const canGoBack = !isTab && navigation.canGoBack();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Line gap="xs" style={styles.headerLine}>
          {canGoBack && (
            <IconButton icon="arrow-back" label="Back" ink="text" onPress={navigation.goBack} />
          )}
          <AppText
            variant="header"
            role="heading"
            style={[styles.title, !canGoBack && styles.firstTitle]}
          >
            {title}
          </AppText>
          {headerAction}
        </Line>
      </View>
      {!isOnline && !explainsOffline && (
        <Line gap="s" role="alert" style={styles.offline}>
          <Icon name="cloud-off" ink="amber" size={18} />
          <AppText variant="label" ink="amber">
            No connection. This may be out of date.
          </AppText>
        </Line>
      )}
      <ScrollView
        {...scroll}
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer ? (
        <Column gap="s" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
      {!isTab && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    header: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
    headerLine: { minHeight: SIZE.header, paddingHorizontal: SPACE.xs },
    title: { flex: 1 },
    firstTitle: { marginLeft: SPACE.m },
    offline: {
      backgroundColor: palette.tints.amber.fill,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
    },
    content: { flexGrow: 1, padding: SPACE.l, gap: SPACE.m },
    footer: {
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.m,
      borderTopWidth: 1,
      borderColor: palette.border,
    },
  });
