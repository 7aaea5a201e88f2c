import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon?: IconName;
  /** With no icon, the disc shows this name's first letter. */
  name?: string;
  tone?: Tone;
  size?: number;
}

export const Disc = ({ icon, name = '', tone = 'blue', size = 44 }: Props): ReactNode => {
  const { fill, border } = usePalette().tints[tone];
  const look = { width: size, height: size, backgroundColor: fill, borderColor: border };
  return (
    <View aria-hidden style={[styles.disc, look]}>
      {icon ? (
        <Icon name={icon} ink={tone} size={Math.round(size * 0.52)} />
      ) : (
        <AppText variant="section" ink={tone} allowFontScaling={false}>
          {Array.from(name)[0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
