import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { normalizeText } from '../../text';

const DEBOUNCE_MS = 250;

/** Reports the text once typing pauses. */
export function SearchField({ onSearch }: { onSearch: (search: string) => void }) {
  const { t } = useTranslation('library');
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(normalizeText(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextField
      label={t('search.label')}
      labelHidden
      placeholder={t('search.label')}
      icon={Search}
      autoFocus
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={setText}
    />
  );
}
