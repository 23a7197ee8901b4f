import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../routes';
import { StoryFormLoader } from './StoryFormLoader';

export function NewStoryScreen({ route }: ScreenProps<'NewStory'>) {
  const { t } = useTranslation('stories');
  return <StoryFormLoader title={t('form.title')} initialChildId={route.params?.childId} />;
}
