import type { SignInRequest } from '@earshot/protocol';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Column } from '../../components/common/Layout';
import { Waiting } from '../../components/common/Loading';
import { AddressForm } from '../../components/signIn/AddressForm';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useAction } from '../../hooks/useAction';
import { usePhone, useStatus } from '../../hooks/usePhone';
import { RADIUS, SOLID, SPACE, useStyles, type Palette } from '../../theme';

export const SignInScreen = (): ReactNode => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { session, stores } = usePhone();
  const [sentTo, setSentTo] = useState<SignInRequest>({});
  const [awaitsCode, setAwaitsCode] = useState(false);

  const destination = useStatus('destination');
  const link = useAction((linkToken: string) => session.signIn({ linkToken }));
  const followLink = useEffectEvent(link.run);
  useEffect(() => {
    if (destination?.kind !== 'sign-in') return;
    stores.status.setState({ destination: null });
    followLink(destination.value);
  }, [destination, stores]);

  const onSent = (address: SignInRequest): void => {
    setSentTo(address);
    setAwaitsCode(true);
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Column centred gap="xs" style={styles.hero}>
          <BrandMark size={80} />
          <AppText variant="hero" ink="white" role="heading">
            Earshot
          </AppText>
          <AppText ink="onHero" centred>
            Any phone nearby carries your call for help.
          </AppText>
        </Column>
        <Column gap="l" style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.xl }]}>
          {link.isBusy && <Waiting label="Signing in…" />}
          {awaitsCode ? (
            <CodeForm sentTo={sentTo} onBack={() => setAwaitsCode(false)} />
          ) : (
            <AddressForm earlier={sentTo} onSent={onSent} />
          )}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: SOLID.hero },
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, justifyContent: 'center', padding: SPACE.l },
    sheet: {
      flexGrow: 2,
      padding: SPACE.xl,
      backgroundColor: palette.page,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
  });
