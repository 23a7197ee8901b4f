import { limits } from '@dotori/api-types';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { LanguagePicker, Text, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { TopicPicker } from './TopicPicker';
import type { EssayDetailsForm } from './useEssayDetailsForm';

interface EssayDetailsFieldsProps {
  form: EssayDetailsForm;
  nameInputRef?: Ref<TextInputInstance>;
}

export function EssayDetailsFields({ form: { details, nameError, update }, nameInputRef }: EssayDetailsFieldsProps) {
  const { t } = useTranslation('essays');
  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t('details.name.label')}
        placeholder={t('details.name.placeholder')}
        defaultValue={details.storytellerName}
        onChangeText={(storytellerName) => update({ storytellerName })}
        error={nameError && t(`details.name.${nameError}`, { limit: limits.storytellerNameMaxLength })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.group}>
        <Text variant="label">{t('details.language')}</Text>
        <LanguagePicker
          label={t('details.language')}
          value={details.language}
          onChange={(language) => update({ language })}
        />
      </View>
      <View style={styles.group}>
        <Text variant="label">{t('details.topic')}</Text>
        <TopicPicker value={details.topic} onChange={(topic) => update({ topic })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
