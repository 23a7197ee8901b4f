import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { normalizeDigits } from '../text';
import { colors, layout, radius, spacing, surfaces } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

const CELL_MAX_WIDTH = 56;

interface CodeFieldProps {
  /** Read by screen readers. */
  label: string;
  length: number;
  onChangeCode: (digits: string) => void;
  error?: string | null;
  autoFocus?: boolean;
  /** Shows dots, and keeps the keyboard from suggesting or learning the digits. */
  secure?: boolean;
}

/** One invisible input over a row of cells, so that paste and autofill deliver the whole code. Change `key` to clear. */
export function CodeField({ label, length, onChangeCode, error, autoFocus = false, secure = false }: CodeFieldProps) {
  const [code, setCode] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  const handleChangeText = (text: string) => {
    const digits = normalizeDigits(text).slice(0, length);
    if (digits === code) return;
    setCode(digits);
    onChangeCode(digits);
  };

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === Math.min(code.length, length - 1) && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              {secure ? (
                index < code.length && <View style={styles.dot} />
              ) : (
                <Text variant="title" language="en">
                  {code[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <OtpTextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          inputCount={1}
          inputCellLength={length}
          // The library's own handler and length limit would refuse full-width digits and a pasted "123 456".
          value={code}
          onChangeText={handleChangeText}
          maxLength={undefined}
          autoFocus={autoFocus}
          keyboardType="number-pad"
          secureTextEntry={secure}
          autoComplete={secure ? 'off' : 'one-time-code'}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          containerStyle={StyleSheet.absoluteFill}
          style={styles.input}
        />
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  field: { alignSelf: 'stretch' },
  cells: { flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
  error: { maxWidth: 6 * CELL_MAX_WIDTH + 5 * spacing.sm },
  cell: {
    ...surfaces.flat,
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    maxWidth: CELL_MAX_WIDTH,
    minHeight: 60,
  },
  activeCell: { borderColor: colors.outline, borderWidth: layout.outlineWidth },
  invalidCell: { borderColor: colors.danger },
  dot: { backgroundColor: colors.text, borderRadius: radius.pill, height: 14, width: 14 },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { color: 'transparent', flex: 1, opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
});
