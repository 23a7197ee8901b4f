import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PictureCover, Row, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { useEssayStories } from '../queries';

/** Links to the picture books that were made from an essay. Renders nothing when there are none. */
export function PictureBookList({ essayId }: { essayId: string }) {
  const { t } = useTranslation(['essays', 'common']);
  const navigation = useAppNavigation();
  const stories = useEssayStories(essayId).data?.items ?? [];
  if (stories.length === 0) return null;

  return (
    <RowGroup title={t('pictureBook.list')}>
      {stories.map(({ id, title, thumbnailKey }) => (
        <Row
          key={id}
          leading={<PictureCover imageKey={thumbnailKey} seed={id} style={styles.cover} />}
          label={title || t('common:untitled')}
          onPress={() => navigation.navigate('Story', { storyId: id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56 },
});
