import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, space, typeScale } from '@/theme';

import { AppText } from './AppText';

interface LabeledInputProps extends TextInputProps {
  label: string;
  isCardTitle?: boolean;
  /** Shown opposite the label. */
  counter?: string;
  error?: string;
}

export function LabeledInput({
  label,
  isCardTitle,
  counter,
  error,
  ...inputProps
}: LabeledInputProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant={isCardTitle ? 'section' : 'bodyStrong'} style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText variant="small" color={error ? 'danger' : 'muted'}>
            {counter}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {error && (
        <AppText variant="small" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.inline },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.inline },
  label: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    padding: space.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
