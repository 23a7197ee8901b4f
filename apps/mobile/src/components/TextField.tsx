import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import type { Language } from '../locales';
import { countCharacters, isSpacedKana } from '../text';
import { colors, spacing, surfaces, useSizeMode, useTextStyle, type TextVariant } from '../theme';
import { FieldError } from './FieldError';
import { FontScaleLimit } from './FontScaleLimit';
import type { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  labelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shows a counter. It does not stop typing, so validate on submit. */
  characterLimit?: number;
  minHeight?: number;
  icon?: Icon;
  accessory?: ReactNode;
  /** A new value replaces the text with `defaultValue`. Unlike a new `key`, it leaves `accessory` mounted. */
  inputKey?: string | number;
  language?: Language;
  textVariant?: TextVariant;
  /** Draws no box, for editing text in place. */
  bare?: boolean;
  ref?: Ref<TextInputInstance>;
  style?: StyleProp<ViewStyle>;
}

/**
 * An uncontrolled field: setting `value` or `maxLength` corrupts Hangul, kana and pinyin that are being composed.
 * To replace the text, change the field's `key`.
 */
export function TextField({
  label,
  labelHidden = false,
  error,
  hint,
  characterLimit,
  minHeight,
  icon: LeadingIcon,
  accessory,
  inputKey,
  language,
  textVariant = 'body',
  bare = false,
  style,
  defaultValue = '',
  multiline,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { touchTarget } = useSizeMode();
  const { lineHeight, ...fontStyle } = useTextStyle(textVariant, language);
  const fontKey = [fontStyle.fontFamily, fontStyle.fontSize, lineHeight, useWindowDimensions().fontScale].join();
  // React Native writes a changed `defaultValue` into the input, which would end a composition too.
  const [initial, setInitial] = useState({ inputKey, fontKey, text: defaultValue });
  const [text, setText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  if (inputKey !== initial.inputKey) {
    setInitial({ inputKey, fontKey, text: defaultValue });
    setText(defaultValue);
    setIsFocused(false);
  } else if (fontKey !== initial.fontKey) {
    // A font change makes React Native write `defaultValue` again, so it must hold what has been typed since.
    setInitial({ inputKey, fontKey, text });
  }

  // An input cannot hold word joiners, so until it has focus, a `Text` that breaks between words covers it.
  const isCovered = bare && multiline && !isFocused && isSpacedKana(text);

  const extras = (characterLimit !== undefined || accessory) && (
    <View style={[styles.extras, multiline && styles.extrasBelow]}>
      <FontScaleLimit>
        {characterLimit === undefined ? <View /> : <CharacterCounter text={text} limit={characterLimit} />}
        {accessory}
      </FontScaleLimit>
    </View>
  );

  return (
    <View style={[styles.container, style]}>
      {!labelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={!bare && [styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        <View style={styles.line}>
          {LeadingIcon && <LeadingIcon color={colors.textMuted} size={20} />}
          <TextInput
            key={initial.inputKey}
            aria-label={label}
            accessibilityHint={error ?? hint}
            defaultValue={initial.text}
            multiline={multiline}
            lineBreakStrategyIOS="hangul-word"
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            onChangeText={(nextText) => {
              setText(nextText);
              onChangeText?.(nextText);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              fontStyle,
              // On iOS a line height moves single-line text off center.
              multiline && { lineHeight, textAlignVertical: 'top' },
              !bare && { paddingVertical: spacing.md },
              { minHeight: minHeight ?? (bare ? lineHeight : touchTarget) },
              isCovered && StyleSheet.absoluteFill,
            ]}
            {...inputProps}
          />
          {isCovered && (
            <View aria-hidden style={styles.cover}>
              <Text variant={textVariant} language={language}>
                {text}
              </Text>
            </View>
          )}
          {!multiline && extras}
        </View>
        {multiline && extras}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return (
    <Text
      variant={used > limit ? 'captionLabel' : 'caption'}
      color={used > limit ? 'danger' : 'textMuted'}
      aria-label={t('characterCount', { used, limit })}
      style={styles.counter}
    >
      {`${used} / ${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  box: { ...surfaces.flat, paddingHorizontal: spacing.lg },
  focusedBox: { borderColor: colors.outline, boxShadow: `0 0 0 1px ${colors.outline}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  input: { color: colors.text, flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
  cover: { backgroundColor: colors.surface, flex: 1, pointerEvents: 'none' },
  counter: { flexShrink: 0 },
  extras: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  extrasBelow: { justifyContent: 'space-between', paddingBottom: spacing.md },
});
