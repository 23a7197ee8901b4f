import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FontScaleLimit, Touchable, useChangeAnnouncement } from '../../../components';
import { colors, layout, radius, spacing, useIsCompact } from '../../../theme';
import { selectBook } from '../playback/narratorState';
import { controlStyles } from './controlStyles';
import { ModeBar, type ModeProps } from './ModeBar';
import { PageProgress } from './PageProgress';
import { PlayButton } from './PlayButton';
import { SleepTimerButton } from './SleepTimerButton';
import { SpeedButton } from './SpeedButton';

export function PlayerControls(props: ModeProps) {
  const { narrator, isSilent } = props;
  const { t } = useTranslation('narration');
  const isCompact = useIsCompact();
  const pageIndex = useStore(narrator.store, (state) => state.pageIndex);
  const pageCount = useStore(narrator.store, (state) => selectBook(state).pages.length);
  const isFinished = useStore(narrator.store, (state) => state.phase === 'finished');
  // While narration plays, an announcement would speak over it.
  useChangeAnnouncement(isSilent ? t('player.pageOf', { page: pageIndex + 1, pageCount }) : null);

  return (
    <View style={[styles.controls, isCompact && styles.compact]}>
      <FontScaleLimit>
        <ModeBar {...props} />
      </FontScaleLimit>
      <PageProgress pageIndex={pageIndex} pageCount={pageCount} />
      <View style={styles.buttons}>
        {!isSilent && <SpeedButton />}
        <PageButton
          icon={isSilent ? ArrowLeft : SkipBack}
          label={t('player.previousPage')}
          isWide={isSilent}
          disabled={pageIndex === 0 && !isFinished}
          onPress={narrator.goToPreviousPage}
        />
        {!isSilent && <PlayButton narrator={narrator} />}
        <PageButton
          icon={isSilent ? ArrowRight : SkipForward}
          label={t('player.nextPage')}
          isWide={isSilent}
          disabled={isFinished}
          onPress={narrator.goToNextPage}
        />
        {!isSilent && <SleepTimerButton narrator={narrator} />}
      </View>
    </View>
  );
}

interface PageButtonProps {
  icon: typeof SkipBack;
  label: string;
  isWide: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PageButton({ icon: ButtonIcon, label, isWide, disabled, onPress }: PageButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[controlStyles.button, isWide && styles.wideButton, disabled && styles.disabled]}
    >
      <ButtonIcon color={colors.nightText} fill={isWide ? 'none' : colors.nightText} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: layout.gutter + spacing.xs,
    paddingTop: spacing.sm,
  },
  compact: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  wideButton: { backgroundColor: colors.nightSurface, borderRadius: radius.pill, height: 60, width: '48%' },
  disabled: { opacity: 0.35 },
});
