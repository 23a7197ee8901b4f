import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OptionSheet, Text, Touchable, useCountdown } from '../../../components';
import { colors } from '../../../theme';
import type { Narrator } from '../playback/narrator';
import { selectNextBook } from '../playback/narratorState';
import { controlStyles, MAX_LABEL_FONT_SCALE } from './controlStyles';

const DURATIONS_MINUTES = [5, 10, 15, 30];

export function SleepTimerButton({ narrator }: { narrator: Narrator }) {
  const { t } = useTranslation('narration');
  const sleepTimer = useStore(narrator.store, (state) => state.sleepTimer);
  const hasNextBook = useStore(narrator.store, (state) => selectNextBook(state) !== undefined);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const remainingMinutes = Math.max(1, Math.ceil(useCountdown(sleepTimer?.deadlineMs ?? 0) / 60));

  return (
    <>
      <Touchable
        aria-label={sleepTimer ? t('sleepTimer.running', { minutes: remainingMinutes }) : t('sleepTimer.title')}
        onPress={() => setIsSheetVisible(true)}
        style={controlStyles.button}
      >
        <Moon
          color={sleepTimer ? colors.highlight : colors.nightText}
          fill={sleepTimer ? colors.highlight : 'none'}
          size={22}
        />
        {sleepTimer && (
          <Text variant="captionLabel" color="highlight" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t('sleepTimer.remaining', { minutes: remainingMinutes })}
          </Text>
        )}
      </Touchable>
      <OptionSheet<number | null>
        visible={isSheetVisible}
        title={t('sleepTimer.title')}
        message={t(hasNextBook ? 'sleepTimer.playlistMessage' : 'sleepTimer.message')}
        options={[
          { value: null, label: t('sleepTimer.off') },
          ...DURATIONS_MINUTES.map((minutes) => ({ value: minutes, label: t('sleepTimer.duration', { minutes }) })),
        ]}
        value={sleepTimer?.minutes ?? null}
        onChange={narrator.setSleepTimer}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
