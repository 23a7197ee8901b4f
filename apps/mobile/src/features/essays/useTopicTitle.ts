import { useTranslation } from 'react-i18next';

import { isTopic } from './questions';

/** Returns a function that translates a preset topic. Any other topic is the family's own text. */
export function useTopicTitle(): (topic: string | null) => string | null {
  const { t } = useTranslation();
  return (topic) => (isTopic(topic) ? t(`topic.${topic}`) : topic);
}
