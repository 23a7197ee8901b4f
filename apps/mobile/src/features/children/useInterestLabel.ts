import { useTranslation } from 'react-i18next';

import { isPresetInterest } from './interests';

export function useInterestLabel() {
  const { t } = useTranslation('children');
  return (interest: string) => (isPresetInterest(interest) ? t(`interest.${interest}`) : interest);
}
