import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette, useStyles, type Palette } from '../../theme';
import { AppText } from '../common/AppText';
import { Hint, Problem } from '../common/Hint';
import { Icon, type IconName } from '../common/Icon';
import { Column, Line } from '../common/Layout';

interface Props extends TextInputProps {
  label: string;
  icon: IconName;
  hint?: string;
  problem?: string;
  ref?: Ref<TextInput>;
}

export const TextField = ({ label, icon, hint, problem, ...input }: Props): ReactNode => {
  const styles = useStyles(createStyles);
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Line
        gap="s"
        style={[styles.box, isFocused && styles.focused, Boolean(problem) && styles.wrong]}
      >
        <Icon name={icon} size={20} />
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={usePalette().muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </Line>
      <Problem text={problem} />
      {hint && !problem ? <Hint>{hint}</Hint> : null}
    </Column>
  );
};

export interface FormPart<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
}

export const FormField = <Typed extends FieldValues, Clean>({
  control,
  name,
  ...rest
}: Props & FormPart<Typed, Clean> & { name: Path<Typed> }): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      problem={fieldState.error?.message}
    />
  );
};

/** A failure that belongs to no field. */
export const FormProblem = <Typed extends FieldValues, Clean>({
  control,
}: FormPart<Typed, Clean>): ReactNode => (
  <Problem text={useFormState({ control }).errors.root?.message} />
);

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      borderWidth: 1,
      borderColor: palette.fieldEdge,
      borderRadius: RADIUS.control,
      paddingLeft: SPACE.m,
      backgroundColor: palette.page,
    },
    focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
    wrong: { borderColor: palette.tints.red.ink, boxShadow: `0 0 0 1px ${palette.tints.red.ink}` },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.control - 2,
      paddingRight: SPACE.m,
      fontSize: 16,
      color: palette.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
