import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { languageTags, useLanguage, type Language } from '../locales';
import { preventKanaWordBreaks, preventPhraseBreaks } from '../text';
import { colors, useTextStyle, type ColorName, type TextVariant } from '../theme';
import { useMaxFontScale } from './FontScaleLimit';

const ParentLanguageContext = createContext<Language | null>(null);

/** Headings are large already: beyond these factors a single word no longer fits a phone's width. */
const maxFontScales: Partial<Record<TextVariant, number>> = { title: 1.5, heading: 1.7 };

/** Longer Japanese text is prose, which fills its lines and breaks between any two letters. */
const MAX_PHRASE_WRAPPED_LENGTH = 60;

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`. Inside another `Text`, the default is the parent's style. */
  variant?: TextVariant;
  color?: ColorName;
  /** The language of the text itself, where it can differ from the UI's. */
  language?: Language;
  align?: 'center' | 'right';
}

function insertWordJoiners(text: string, language: Language, variant?: TextVariant): string {
  const isProse = variant === 'book' || text.length > MAX_PHRASE_WRAPPED_LENGTH;
  return language === 'ja' && !isProse ? preventPhraseBreaks(text) : preventKanaWordBreaks(text);
}

export function Text({ variant, color, language, align, style, children, ...textProps }: TextProps) {
  const parentLanguage = use(ParentLanguageContext);
  const uiLanguage = useLanguage();
  const textLanguage = language ?? parentLanguage ?? uiLanguage;
  const textStyle = useTextStyle(variant ?? 'body', textLanguage);
  const maxFontScale = useMaxFontScale() ?? (variant && maxFontScales[variant]);
  const isNested = parentLanguage !== null;
  const isHeading = variant === 'title' || variant === 'heading';
  const colorName = color ?? (isNested ? undefined : 'text');
  // A span takes no word joiners, or its paragraph would wrap anew whenever a highlight moves.
  // Selectable text takes none, because Copy would include them.
  const takesWordJoiners = !isNested && !textProps.selectable && textProps.numberOfLines !== 1;
  const wrappableText = takesWordJoiners && typeof children === 'string' ? children : undefined;
  const displayText = wrappableText && insertWordJoiners(wrappableText, textLanguage, variant);

  return (
    <NativeText
      role={isHeading && !isNested ? 'heading' : undefined}
      accessibilityLanguage={languageTags[textLanguage]}
      aria-label={displayText === wrappableText ? undefined : wrappableText}
      lineBreakStrategyIOS={textLanguage === 'ko' ? 'hangul-word' : 'push-out'}
      textBreakStrategy={isHeading && textLanguage === 'zh' ? 'balanced' : 'highQuality'}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        (!isNested || variant !== undefined) && textStyle,
        colorName && { color: colors[colorName] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    >
      <ParentLanguageContext value={textLanguage}>{displayText ?? children}</ParentLanguageContext>
    </NativeText>
  );
}
