import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage, useIsOnline } from '../../../api';
import { Button, FontScaleLimit, Text, Touchable } from '../../../components';
import { Mascot } from '../../../sprites';
import { colors, layout, radius, spacing, useIsCompact, useIsWide } from '../../../theme';
import { PaintingPlaceholder } from '../PaintingPlaceholder';
import { useRedrawPage, useSelectIllustration } from '../queries';
import { countRemainingRedraws, isImagePending, type StoryPage } from '../story';
import { useErrorToast } from './useErrorToast';

interface PagePictureProps {
  storyId: string;
  page: StoryPage;
  height: number;
  isEditable: boolean;
}

export function PagePicture({ storyId, page, height, isEditable }: PagePictureProps) {
  const { t } = useTranslation('stories');
  const isWide = useIsWide();
  const hasVersionPicker = isEditable && page.illustrations.length > 1;
  const hasFailed = page.imageKey === null && isEditable;
  const blankPaper = (
    <View style={styles.blankPaper}>
      <Mascot scale={isWide ? 6 : 3} worried={hasFailed} />
      {hasFailed && (
        <Text variant="caption" align="center">
          {t('picture.failed')}
        </Text>
      )}
    </View>
  );

  return (
    <View style={height === 0 && styles.collapsed}>
      <View style={[styles.frame, { height }]}>
        {page.imageKey === null && isImagePending(page) ? (
          <PaintingPlaceholder iconSize={40}>
            <Text variant="captionLabel" color="link">
              {t('picture.painting')}
            </Text>
          </PaintingPlaceholder>
        ) : (
          <>
            <MediaImage
              mediaKey={page.imageKey}
              alt={t('picture.alt', { number: page.index + 1 })}
              fallback={
                <MediaImage mediaKey={page.thumbnailKey} alt="" fallback={blankPaper} style={StyleSheet.absoluteFill} />
              }
              style={StyleSheet.absoluteFill}
            />
            {isEditable && (
              <FontScaleLimit>
                <RedrawButton storyId={storyId} page={page} />
              </FontScaleLimit>
            )}
          </>
        )}
      </View>
      {hasVersionPicker && <VersionPicker storyId={storyId} page={page} />}
    </View>
  );
}

function RedrawButton({ storyId, page }: { storyId: string; page: StoryPage }) {
  const { t } = useTranslation('stories');
  const isOnline = useIsOnline();
  const errorToast = useErrorToast();
  const redraw = useRedrawPage(storyId, page.index);
  const remaining = countRemainingRedraws(page);
  const isBusy = redraw.isPending || isImagePending(page);

  function getLabel() {
    if (isBusy) return t('picture.painting');
    if (page.imageKey === null) return t('picture.paintAgain');
    return remaining > 0 ? t('picture.redraw', { remaining }) : t('picture.noRedraws');
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={RefreshCw}
      label={getLabel()}
      loading={isBusy}
      disabled={!isOnline || (page.imageKey !== null && remaining === 0)}
      onPress={() => redraw.mutate(undefined, errorToast)}
      style={styles.redraw}
    />
  );
}

function VersionPicker({ storyId, page }: { storyId: string; page: StoryPage }) {
  const { t } = useTranslation('stories');
  const errorToast = useErrorToast();
  // On a compact screen the picker would cover much of the picture.
  const placementStyle = useIsCompact() ? styles.belowPicture : styles.overPicture;
  const select = useSelectIllustration(storyId, page.index);
  return (
    <View role="radiogroup" aria-label={t('picture.versions')} style={[styles.versions, placementStyle]}>
      {page.illustrations.map(({ imageKey, thumbnailKey }, index) => (
        <Touchable
          key={imageKey}
          role="radio"
          aria-label={t('picture.version', { number: index + 1 })}
          aria-checked={imageKey === page.imageKey}
          disabled={select.isPending}
          onPress={() => select.mutate(imageKey, errorToast)}
          style={[styles.version, imageKey === page.imageKey && styles.selectedVersion]}
        >
          <MediaImage mediaKey={thumbnailKey} alt="" style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
  frame: { borderBottomWidth: layout.outlineWidth, borderColor: colors.outline, overflow: 'hidden' },
  blankPaper: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  redraw: { position: 'absolute', top: spacing.md, right: spacing.md, maxWidth: '90%' },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  belowPicture: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  overPicture: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    maxWidth: '90%',
    padding: spacing.xs,
    borderRadius: radius.md,
    borderWidth: layout.outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  version: {
    width: 48,
    height: 48,
    borderRadius: radius.sm,
    backgroundColor: colors.mutedFill,
    overflow: 'hidden',
  },
  selectedVersion: { borderWidth: 3, borderColor: colors.primary },
});
