import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../api';
import { useToast } from '../../components';
import { joinSentences } from '../../text';
import { useRecoverPhoto } from './addPhoto';

/** When an account opens, adds the photo that the user was taking when Android ended the app. */
export function PhotoRecovery() {
  const { t } = useTranslation('photos');
  const showToast = useToast();
  const describeError = useDescribeError();
  const recoverPhoto = useRecoverPhoto();

  const recoverAndReport = useEffectEvent(async () => {
    try {
      const { status } = await recoverPhoto();
      if (status === 'added') showToast(t('recovery.done'), { tone: 'success' });
      if (status === 'unreadable') showToast(t('unreadable.title'), { tone: 'danger' });
    } catch (error) {
      showToast(joinSentences(t('recovery.failed'), describeError(error).message), { tone: 'danger' });
    }
  });

  useEffect(() => void recoverAndReport(), []);

  return null;
}
