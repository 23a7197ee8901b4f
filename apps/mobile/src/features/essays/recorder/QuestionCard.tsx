import { limits } from '@dotori/api-types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Sheet, Text, TextField, useAnnouncement } from '../../../components';
import type { Language } from '../../../locales';
import { Mascot } from '../../../sprites';
import { countCharacters, normalizeText } from '../../../text';
import { colors, spacing, useIsCompact, useIsWide } from '../../../theme';

interface QuestionCardProps {
  question: string;
  language: Language;
  /** True during a recording, which answers the question that was shown at its start. */
  isLocked: boolean;
  onSkip: () => void;
  onChoose: (question: string) => void;
  /** The controls that answer the question. */
  children: ReactNode;
}

export function QuestionCard({ question, language, isLocked, onSkip, onChoose, children }: QuestionCardProps) {
  const { t } = useTranslation('essays');
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const [isWriting, setIsWriting] = useState(false);
  const [ownQuestion, setOwnQuestion] = useState('');
  const length = countCharacters(ownQuestion);
  useAnnouncement(question);

  function askOwnQuestion() {
    onChoose(normalizeText(ownQuestion));
    setOwnQuestion('');
    setIsWriting(false);
  }

  // On a compact screen these follow the record button, which they would push out of view.
  const actions = (
    <View style={styles.actions}>
      <Button variant="text" label={t('question.skip')} disabled={isLocked} onPress={onSkip} />
      <Button variant="text" label={t('question.own')} disabled={isLocked} onPress={() => setIsWriting(true)} />
    </View>
  );

  return (
    <View>
      <Card variant="raised" backgroundColor={colors.successTint} style={[styles.card, isWide && styles.wideCard]}>
        {!isCompact && <Mascot scale={isWide ? 4 : 2} />}
        <Text variant={isWide ? 'title' : 'heading'} language={language} style={styles.question}>
          {question}
        </Text>
      </Card>
      {!isCompact && actions}
      <View style={[isCompact && styles.compactAnswer, isWide && styles.wideAnswer]}>{children}</View>
      {isCompact && actions}
      <Sheet
        visible={isWriting}
        title={t('question.ownTitle')}
        onClose={() => setIsWriting(false)}
        footer={
          <Button
            label={t('question.ask')}
            disabled={length === 0 || length > limits.clipQuestionMaxLength}
            onPress={askOwnQuestion}
          />
        }
      >
        <TextField
          label={t('question.ownLabel')}
          language={language}
          defaultValue={ownQuestion}
          onChangeText={setOwnQuestion}
          characterLimit={limits.clipQuestionMaxLength}
          multiline
          minHeight={108}
          autoFocus
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 96 },
  wideCard: { gap: spacing.xxl },
  question: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  wideAnswer: { marginVertical: spacing.xxl },
  compactAnswer: { marginTop: spacing.lg },
});
