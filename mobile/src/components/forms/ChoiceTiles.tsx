import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { surfaceOf } from '../common/Card';
import { Hint, Problem } from '../common/Hint';
import { Icon, type IconName } from '../common/Icon';
import { Column, Line } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon: IconName;
  /** Why it cannot be chosen. */
  unavailable?: string;
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  hint?: string;
  problem?: string;
}

export const ChoiceTiles = <Value,>({
  label,
  choices,
  value,
  onChange,
  hint,
  problem,
}: Props<Value>): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Line gap="s" role="radiogroup" aria-label={label} style={styles.tiles}>
        {choices.map(choice => {
          const isChosen = choice.value === value;
          const ink = isChosen ? 'blue' : 'muted';
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isChosen}
              disabled={Boolean(choice.unavailable)}
              onPress={() => onChange(choice.value)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Icon name={choice.icon} ink={ink} />
              <Line gap="xs">
                {isChosen && <Icon name="check" ink={ink} size={16} />}
                <AppText variant="label" ink={ink} centred>
                  {choice.label}
                </AppText>
              </Line>
              {choice.unavailable ? (
                <AppText variant="caption" ink="mutedOnTint" centred>
                  {choice.unavailable}
                </AppText>
              ) : null}
            </Touchable>
          );
        })}
      </Line>
      <Problem text={problem} />
      {hint ? <Hint>{hint}</Hint> : null}
    </Column>
  );
};

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tiles: { alignItems: 'stretch' },
    tile: {
      ...surfaceOf(palette),
      flex: 1,
      alignItems: 'center',
      gap: SPACE.xs,
      paddingVertical: SPACE.m,
      paddingHorizontal: SPACE.xs,
      borderWidth: 2,
      borderRadius: RADIUS.control,
    },
    chosen: { backgroundColor: palette.tints.blue.fill, borderColor: palette.primary },
  });
