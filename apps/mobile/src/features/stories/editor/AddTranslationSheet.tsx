import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../../api';
import { Button, ErrorNotice, LanguagePicker, Sheet, Text } from '../../../components';
import { type Language, languages, useLanguage } from '../../../locales';
import { useTranslateStory } from '../queries';
import type { Story } from '../story';

function suggestLanguage(storyLanguage: Language, uiLanguage: Language): Language {
  if (uiLanguage !== storyLanguage) return uiLanguage;
  return storyLanguage === 'en' ? 'ko' : 'en';
}

export function AddTranslationSheet({
  story,
  visible,
  onClose,
}: {
  story: Story;
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('stories');
  const uiLanguage = useLanguage();
  const offlineReason = useOfflineReason();
  const translate = useTranslateStory(story.id);
  const [language, setLanguage] = useState(suggestLanguage(story.language, uiLanguage));

  return (
    <Sheet
      visible={visible}
      title={t('translation.add')}
      onClose={onClose}
      footer={
        <Button
          icon={Languages}
          label={t('translation.translate')}
          loading={translate.isPending}
          disabledReason={offlineReason}
          onPress={() => translate.mutate({ language }, { onSuccess: onClose })}
        />
      }
    >
      <Text color="textMuted">{t('translation.message')}</Text>
      <LanguagePicker
        label={t('translation.title')}
        languages={languages.filter((candidate) => candidate !== story.language)}
        value={language}
        onChange={setLanguage}
      />
      <ErrorNotice error={translate.error} />
    </Sheet>
  );
}
