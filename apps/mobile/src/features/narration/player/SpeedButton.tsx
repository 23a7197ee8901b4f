import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Text, Touchable } from '../../../components';
import { usePreference } from '../../../session';
import { ratePreference } from '../playback/useNarrator';
import { controlStyles, MAX_LABEL_FONT_SCALE } from './controlStyles';

const SPEEDS = [
  { rate: 0.75, name: 'slow' },
  { rate: 1, name: 'normal' },
  { rate: 1.25, name: 'brisk' },
  { rate: 1.5, name: 'fast' },
] as const;

function formatRate(rate: number): string {
  return `${Number.isInteger(rate) ? rate.toFixed(1) : rate}×`;
}

export function SpeedButton() {
  const { t } = useTranslation('narration');
  const [rate, setRate] = usePreference(ratePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('speed.button', { rate: formatRate(rate) })}
        onPress={() => setIsSheetVisible(true)}
        style={controlStyles.button}
      >
        <Text
          variant="label"
          color={rate === 1 ? 'nightText' : 'highlight'}
          language="en"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {formatRate(rate)}
        </Text>
      </Touchable>
      <OptionSheet<number>
        visible={isSheetVisible}
        title={t('speed.title')}
        options={SPEEDS.map((speed) => ({
          value: speed.rate,
          label: formatRate(speed.rate),
          description: t(`speed.${speed.name}`),
        }))}
        value={rate}
        onChange={(value) => void setRate(value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
