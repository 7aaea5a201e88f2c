import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { RADIUS, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { Disc } from '../common/Disc';
import type { IconName } from '../common/Icon';
import { Line, Middle } from '../common/Layout';
import { ScreenFrame } from '../common/ScreenFrame';

export interface StepProps {
  index: number;
  count: number;
  onNext(): void;
}

export interface PageWording {
  icon: IconName;
  title: string;
  reason: string;
}

interface Props extends Omit<StepProps, 'onNext'>, PageWording {
  /** What the page asks for, kept in reach of a thumb. */
  children: ReactNode;
  /** On a short screen, the picture gives way. */
  isCrowded?: boolean;
}

export const OnboardingPage = ({
  index,
  count,
  icon,
  title,
  reason,
  isCrowded,
  children,
}: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const isShort = useIsShortScreen();
  useAnnouncement(title);
  return (
    <ScreenFrame title="Set up Earshot" footer={children}>
      <Middle>
        {!(isShort && isCrowded) && <Disc icon={icon} size={isShort ? 72 : 120} />}
        <AppText variant="badge" ink="primary">
          Step {index + 1} of {count}
        </AppText>
        <AppText variant="heading" role="heading" centred>
          {title}
        </AppText>
        <AppText ink="muted" centred>
          {reason}
        </AppText>
        <Line gap="s" aria-hidden>
          {Array.from({ length: count }, (_, dot) => (
            <View key={dot} style={[styles.dot, dot === index && styles.currentDot]} />
          ))}
        </Line>
      </Middle>
    </ScreenFrame>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dot: {
      width: SPACE.s,
      height: SPACE.s,
      borderRadius: RADIUS.round,
      backgroundColor: palette.border,
    },
    currentDot: { width: SPACE.xl, backgroundColor: palette.primary },
  });
