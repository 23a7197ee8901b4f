import BookImage from 'lucide-react-native/icons/book-image';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../routes';
import type { EssayAction } from './EssayToolbar';

export function usePictureBookAction(essayId: string): EssayAction {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  return {
    label: t('pictureBook.action'),
    description: t('pictureBook.description'),
    icon: BookImage,
    requiresConnection: true,
    onPress: () => navigation.navigate('StoryFromEssay', { essayId }),
  };
}
