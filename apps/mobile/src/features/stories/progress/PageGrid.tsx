import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components';
import { spacing } from '../../../theme';
import { PageThumbnail } from '../PageThumbnail';
import { listPageSlots, type Story } from '../story';

const SHORT_BOOK_PAGE_COUNT = 6;
const CELL_PADDING = spacing.md / 2;

export function PageGrid({ story, onOpenPage }: { story: Story; onOpenPage: (index: number) => void }) {
  const { t } = useTranslation('stories');
  const slots = listPageSlots(story);
  const columnCount = slots.length <= SHORT_BOOK_PAGE_COUNT ? 3 : Math.ceil(slots.length / 2);
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {slots.map((page, index) => (
          <View key={index} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
            <Card
              variant={page ? 'raised' : 'dashed'}
              padded={false}
              aria-label={page ? t('page.label', { number: index + 1 }) : undefined}
              onPress={page ? () => onOpenPage(index) : undefined}
              style={styles.tile}
            >
              <PageThumbnail page={page} index={index} size="large" />
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 520 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: { aspectRatio: 1 },
});
