import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { Button, Card, ErrorNotice, Notice, Screen, Text, TextSizeButton } from '../../../components';
import { useLanguage } from '../../../locales';
import type { ScreenProps } from '../../../routes';
import { Scene } from '../../../scenes';
import { recordLanguagePreference, usePreference } from '../../../session';
import { spacing, useIsRowStacked, useIsWide } from '../../../theme';
import { EssayDetailsFields } from './EssayDetailsFields';
import { ResumableEssayList } from './ResumableEssayList';
import { useEssayDetailsForm } from './useEssayDetailsForm';
import { storytellerNamePreference, useStartEssay } from './useStartEssay';

export function NewEssayScreen({ route, navigation }: ScreenProps<'NewEssay'>) {
  const { t } = useTranslation('essays');
  const { recoveredRecordId, storytellerName } = route.params ?? {};
  const uiLanguage = useLanguage();
  const [lastStorytellerName] = usePreference(storytellerNamePreference);
  const [lastLanguage] = usePreference(recordLanguagePreference);
  const form = useEssayDetailsForm({
    storytellerName: storytellerName ?? lastStorytellerName,
    language: lastLanguage ?? uiLanguage,
    topic: null,
  });
  const start = useStartEssay(recoveredRecordId);
  const nameInput = useRef<TextInputInstance>(null);

  function startEssay() {
    const details = form.validate();
    if (details === null) return nameInput.current?.focus();
    start.mutate(details, { onSuccess: (essayId) => navigation.replace('MemoryRecorder', { essayId }) });
  }

  return (
    <Screen
      senior
      title={t('start.title')}
      headerRight={<TextSizeButton />}
      footer={
        <>
          <ErrorNotice error={start.error} />
          <Button icon={Mic} label={t('start.action')} loading={start.isPending} onPress={startEssay} />
        </>
      }
    >
      {recoveredRecordId === undefined ? (
        <>
          <Introduction />
          <ResumableEssayList />
        </>
      ) : (
        <Notice tone="success" message={t('start.recovered')} />
      )}
      <EssayDetailsFields form={form} nameInputRef={nameInput} />
    </Screen>
  );
}

function Introduction() {
  const { t } = useTranslation('essays');
  const isStacked = useIsRowStacked();
  const isWide = useIsWide();
  return (
    <Card variant="raised" padded={false} style={!isStacked && styles.row}>
      <View style={isStacked ? styles.stackedArt : [styles.art, isWide && styles.wideArt]}>
        <Scene name="grandmother" />
      </View>
      <View style={[styles.texts, !isStacked && styles.fill, isWide && styles.wideTexts]}>
        <Text variant="heading">{t('start.heading')}</Text>
        <Text variant="caption" color="textMuted">
          {t('start.description')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  art: { minHeight: 128, width: '34%' },
  stackedArt: { aspectRatio: 2 },
  wideArt: { minHeight: 220, width: 280 },
  texts: { gap: spacing.xs, justifyContent: 'center', padding: spacing.md },
  wideTexts: { padding: spacing.xxl },
  fill: { flex: 1 },
});
