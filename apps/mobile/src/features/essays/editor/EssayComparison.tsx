import type { Schemas } from '@dotori/api-types';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaPlayback } from '../../../api';
import { Button, Card, ErrorNotice, Notice, ProseSkeleton, QueryState, Skeleton, Text } from '../../../components';
import type { Language } from '../../../locales';
import { colors, spacing } from '../../../theme';
import type { Essay } from '../essay';
import { useEssayComparison } from '../queries';
import { findStartingClipIds, getOwnWordsPercentage } from './comparison';
import { EssayPageCard } from './EssayPageCard';

export function EssayComparison({ essay }: { essay: Essay }) {
  const { t } = useTranslation('essays');
  const query = useEssayComparison(essay.id);
  const skeleton = (
    <>
      <Skeleton height={68} />
      <Card>
        <ProseSkeleton />
      </Card>
    </>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {({ sourceOverlapRatio, paragraphs }) => {
        const startingClipIds = findStartingClipIds(paragraphs);
        return (
          <>
            <Notice
              tone="success"
              title={t('comparison.ownWords', { percentage: getOwnWordsPercentage(sourceOverlapRatio) })}
              message={t('comparison.explanation')}
            />
            <EssayPageCard>
              <Text variant="heading" language={essay.language}>
                {essay.title}
              </Text>
              <Legend language={essay.language} />
              {paragraphs.map(({ sentences }, paragraphIndex) => (
                <View key={paragraphIndex}>
                  <MarkedParagraph segments={sentences.flatMap(({ segments }) => segments)} language={essay.language} />
                  {essay.clips.map(
                    ({ id, audioKey }, index) =>
                      audioKey !== null &&
                      startingClipIds[paragraphIndex]?.includes(id) && (
                        <HearItButton key={id} audioKey={audioKey} number={index + 1} />
                      ),
                  )}
                </View>
              ))}
            </EssayPageCard>
          </>
        );
      }}
    </QueryState>
  );
}

/** Screen readers skip text decoration, so the label names each change. */
function MarkedParagraph({ segments, language }: { segments: Schemas['ComparisonSegment'][]; language: Language }) {
  const { t } = useTranslation('essays');
  const label = segments
    .map(({ kind, text }) => (kind === 'unchanged' ? text : `(${t(`comparison.${kind}`)}: ${text.trim()}) `))
    .join('');
  return (
    <Text variant="book" language={language} aria-label={label}>
      {segments.map(({ kind, text }, index) =>
        kind === 'unchanged' ? text : <Change key={index} kind={kind} text={text} language={language} />,
      )}
    </Text>
  );
}

/** Underline and strike-through carry the meaning too, so that it does not rest on color alone. */
function Change({ kind, text, language }: { kind: 'added' | 'removed'; text: string; language: Language }) {
  // A strike-through would erase 一 and ー.
  const isStruck = kind === 'removed' && language !== 'zh' && language !== 'ja';
  return (
    <Text color={kind === 'added' ? 'success' : 'danger'} style={[styles[kind], isStruck && styles.struck]}>
      {text}
    </Text>
  );
}

function Legend({ language }: { language: Language }) {
  const { t } = useTranslation('essays');
  return (
    <View style={styles.legend}>
      {(['added', 'removed'] as const).map((kind) => (
        <Text key={kind} variant="caption">
          <Change kind={kind} language={language} text={` ${t(`comparison.${kind}`)} `} />
        </Text>
      ))}
    </View>
  );
}

function HearItButton({ audioKey, number }: { audioKey: string; number: number }) {
  const { t } = useTranslation('essays');
  const { isPlaying, isLoading, error, toggle } = useMediaPlayback(audioKey);
  return (
    <>
      <Button
        variant="text"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'clip.pause' : 'comparison.hearIt', { number })}
        loading={isLoading}
        onPress={toggle}
        style={styles.hearIt}
      />
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  added: { backgroundColor: colors.successTint, textDecorationLine: 'underline' },
  removed: { backgroundColor: colors.dangerTint },
  struck: { textDecorationLine: 'line-through' },
  hearIt: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
