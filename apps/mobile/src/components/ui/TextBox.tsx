import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, layout, space } from '@/theme';

import { Labelled } from './Labelled';

export interface TextBoxProps extends TextInputProps {
  label: string;
  problem?: string;
}

/** The input alone, for a row that shows its own label and problem. */
export function BareTextBox({ label, problem, style, ...rest }: TextBoxProps) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...rest}
      style={[
        layout.field,
        styles.input,
        rest.multiline && styles.multiline,
        problem ? layout.invalid : null,
        style,
      ]}
    />
  );
}

export function TextBox(props: TextBoxProps) {
  return (
    <Labelled label={props.label} problem={props.problem}>
      <BareTextBox {...props} />
    </Labelled>
  );
}

/** The whole number that was typed, or NaN. */
export const typedNumber = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

const styles = StyleSheet.create({
  input: { color: colors.text, fontFamily: fonts.regular, fontSize: 16, paddingVertical: space.sm },
  multiline: { minHeight: 96, paddingTop: space.md, textAlignVertical: 'top' },
});
