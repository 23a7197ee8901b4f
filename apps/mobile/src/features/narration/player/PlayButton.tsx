import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Touchable } from '../../../components';
import { colors, radius, useIsCompact } from '../../../theme';
import type { Narrator } from '../playback/narrator';
import { selectIsActive } from '../playback/narratorState';

const appearances = {
  paused: { label: 'player.play', icon: Play, fill: colors.night },
  loading: { label: 'player.pause', icon: Pause, fill: colors.night },
  playing: { label: 'player.pause', icon: Pause, fill: colors.night },
  finished: { label: 'player.replay', icon: RotateCcw, fill: 'none' },
} as const;

export function PlayButton({ narrator }: { narrator: Narrator }) {
  const { t } = useTranslation('narration');
  const size = useIsCompact() ? 60 : 76;
  const isActive = useStore(narrator.store, selectIsActive);
  const { label, icon: ButtonIcon, fill } = appearances[useStore(narrator.store, (state) => state.phase)];
  return (
    <Touchable
      aria-label={t(label)}
      onPress={isActive ? narrator.pause : narrator.play}
      style={[styles.button, { height: size, width: size }]}
    >
      <ButtonIcon color={colors.night} fill={fill} size={30} strokeWidth={2.4} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.highlight,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
});
