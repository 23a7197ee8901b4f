import { StyleSheet, View } from 'react-native';

import { MediaImage } from '../../api';
import { Text } from '../../components';
import { PaintingPlaceholder } from './PaintingPlaceholder';
import { isImagePending, type StoryPage } from './story';

interface PageThumbnailProps {
  /** Null for a page that is not written yet. */
  page: StoryPage | null;
  index: number;
  size: 'small' | 'large';
}

/** Fills its parent with the page's picture, or with its number while there is none. */
export function PageThumbnail({ page, index, size }: PageThumbnailProps) {
  if (page && isImagePending(page)) return <PaintingPlaceholder iconSize={size === 'large' ? 28 : 16} />;
  const pageNumber = (
    <View style={styles.number}>
      <Text
        role="none"
        variant={size === 'large' ? 'heading' : 'captionLabel'}
        color="textMuted"
        language="en"
        allowFontScaling={false}
      >
        {index + 1}
      </Text>
    </View>
  );
  return (
    <MediaImage mediaKey={page?.thumbnailKey ?? null} alt="" fallback={pageNumber} style={StyleSheet.absoluteFill} />
  );
}

const styles = StyleSheet.create({ number: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
