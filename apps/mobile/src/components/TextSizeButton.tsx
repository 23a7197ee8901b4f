import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { definePreference, usePreference } from '../session';
import { SeniorMode, textSizes, useSizeMode, type TextSize } from '../theme';
import { Card } from './Card';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const textSizePreference = definePreference<TextSize>('textSize', 'standard', 'device');

/** A header action that sets the text size of every Senior screen. */
export function TextSizeButton() {
  const { t } = useTranslation();
  const { touchTarget } = useSizeMode();
  const [textSize, setTextSize] = usePreference(textSizePreference);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('textSize.title')}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { minHeight: touchTarget, minWidth: touchTarget }]}
      >
        <Text role="none" variant="heading" color="link" language="en" allowFontScaling={false}>
          Aa
        </Text>
      </Touchable>
      <SeniorMode>
        <Sheet visible={isOpen} title={t('textSize.title')} onClose={() => setIsOpen(false)}>
          <Card>
            <Text variant="book">{t('textSize.sample')}</Text>
          </Card>
          <View role="radiogroup" aria-label={t('textSize.title')}>
            <RowGroup>
              {textSizes.map((size) => (
                <Row
                  key={size}
                  label={t(`textSize.${size}`)}
                  checked={size === textSize}
                  onPress={() => void setTextSize(size)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      </SeniorMode>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
