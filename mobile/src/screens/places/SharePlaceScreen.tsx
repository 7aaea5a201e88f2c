import { appLink, groupCode } from '@earshot/protocol';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createPlaceCode } from '../../api/places';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Hint } from '../../components/common/Hint';
import { Middle } from '../../components/common/Layout';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { RADIUS, SOLID, SPACE, useStyles, type Palette } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import { dayOf } from '../../utils/times';

export const SharePlaceScreen = ({ route }: ScreenProps<'SharePlace'>): ReactNode => {
  const styles = useStyles(createStyles);
  const { place } = route.params;
  const { device, server } = usePhone();
  const query = useQuery({ ...server.queryFor(createPlaceCode(place.id)), gcTime: 0 });
  const issued = query.data;
  const share = useAction((code: string) =>
    device.share(
      `Add this safe place in Earshot. Under Safe Places, choose Import Shared Place and enter ${groupCode(code)}, or open ${appLink('place', code)}`,
    ),
  );

  return (
    <ScreenFrame
      title="Share Place"
      footer={
        issued && (
          <Button icon="share" label="Share the code" onPress={() => share.run(issued.code)} />
        )
      }
    >
      {issued ? (
        <Middle>
          <AppText variant="heading" centred>
            {place.name}
          </AppText>
          <View accessible role="img" aria-label="QR code of this place" style={styles.qr}>
            <QRCode
              value={appLink('place', issued.code)}
              size={180}
              color={SOLID.black}
              backgroundColor={SOLID.white}
            />
          </View>
          <AppText variant="hero" ink="primary" centred selectable>
            {groupCode(issued.code)}
          </AppText>
          <Hint centred>
            It holds only the {place.kind === 'wifi' ? 'Wi-Fi name' : 'beacon’s numbers'}: not your
            name, your watchers or what you call the place. It works until {dayOf(issued.expiresAt)}
            .
          </Hint>
        </Middle>
      ) : (
        <Loading query={query} />
      )}
    </ScreenFrame>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    qr: {
      padding: SPACE.xl,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: SOLID.white,
    },
  });
