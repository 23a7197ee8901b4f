import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components';

export type EssayTab = 'essay' | 'comparison';

export function EssayTabs({ value, onChange }: { value: EssayTab; onChange: (tab: EssayTab) => void }) {
  const { t } = useTranslation('essays');
  const options = [
    { value: 'essay', label: t('editor.tabs.essay') },
    { value: 'comparison', label: t('editor.tabs.comparison') },
  ] as const;
  return <SegmentedControl label={t('editor.tabs.label')} options={options} value={value} onChange={onChange} />;
}
