import { useTranslation } from 'react-i18next';

import type { FieldError } from './childDraft';

export function useDescribeFieldError() {
  const { t } = useTranslation('children');
  return (error: FieldError | undefined) => error && t(`errors.${error.key}`, { ...error });
}
