import { useTranslation } from 'react-i18next';

import { useChildren } from '../children';
import type { Photo } from './queries';

/** Returns a function that names the person in a photo. */
export function usePhotoName(): (photo: Pick<Photo, 'subject' | 'childId'>) => string {
  const { t } = useTranslation('photos');
  const { data: children } = useChildren();
  return ({ subject, childId }) => children?.find(({ id }) => id === childId)?.name ?? t(`subject.${subject}`);
}
