import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClothCover, COVER_ASPECT_RATIO, IconButton, PictureCover, Skeleton, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../routes';
import { spacing, useHasLargeText, useIsSmallPhone } from '../../theme';
import { openItem } from './itemRoutes';
import type { LibraryItem } from './libraryFilter';
import { useItemLabels } from './useItemLabels';

interface BookTileProps {
  item: LibraryItem;
  /** Adds the author line and a menu button. */
  onOpenMenu?: (item: LibraryItem) => void;
}

export function BookTile({ item, onOpenMenu }: BookTileProps) {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const { title, subtitle, badge } = useItemLabels(item);
  const subtitleLineCount = useHasLargeText() ? 3 : 2;
  const isSmallPhone = useIsSmallPhone();
  const coverProps = { seed: item.id, badge, badgeTone: item.status === 'failed' ? ('danger' as const) : undefined };

  return (
    <View>
      <Touchable
        onPress={() => openItem(navigation, item)}
        onLongPress={onOpenMenu && (() => onOpenMenu(item))}
        style={styles.tile}
      >
        <View style={onOpenMenu && styles.captionBesideMenu}>
          <Text
            variant={onOpenMenu && !isSmallPhone ? 'label' : 'captionLabel'}
            language={item.language}
            numberOfLines={3}
          >
            {title}
          </Text>
          {onOpenMenu && (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {item.type === 'story' ? (
          <PictureCover imageKey={item.coverKey} {...coverProps} />
        ) : (
          <ClothCover title={title} language={item.language} {...coverProps} />
        )}
      </Touchable>
      {onOpenMenu && (
        <View style={styles.menuLayer}>
          <View style={styles.coverSpace} />
          <IconButton
            icon={EllipsisVertical}
            label={t('menu.label', { title })}
            color="textMuted"
            onPress={() => onOpenMenu(item)}
            style={styles.menuButton}
          />
        </View>
      )}
    </View>
  );
}

export function BookTileSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton aspectRatio={COVER_ASPECT_RATIO} />
      <Skeleton width="80%" />
      <Skeleton width="50%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader reads the title before the cover's badge.
  tile: { flexDirection: 'column-reverse', gap: spacing.sm },
  skeleton: { gap: spacing.sm },
  captionBesideMenu: { paddingRight: spacing.xl },
  // The menu button is the tile's sibling, since a screen reader cannot reach a button inside a button.
  menuLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  coverSpace: { aspectRatio: COVER_ASPECT_RATIO, pointerEvents: 'none' },
  menuButton: { alignSelf: 'flex-end', marginRight: -spacing.lg, marginTop: -spacing.xs },
});
