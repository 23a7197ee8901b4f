import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ClothCover } from '../../components';
import type { ScreenProps } from '../../routes';
import { useSyncItems } from '../../sync';
import { SeniorMode } from '../../theme';
import { NarrationPlayer, NightSky, paginateText, PlayerLoader } from '../narration';
import type { Essay } from './essay';
import { essayTextEdit } from './operations';
import { useEssay } from './queries';

export function EssayPlayerScreen({ route }: ScreenProps<'EssayPlayer'>) {
  const { essayId } = route.params;
  const unsentEdit = useSyncItems(essayTextEdit, essayId).findLast(({ payload }) => payload.target.field === 'body');
  const getBody = (essay: Essay) => unsentEdit?.payload.text ?? essay.body;
  return (
    <SeniorMode>
      <PlayerLoader query={useEssay(essayId)} hasText={(essay) => getBody(essay).trim() !== ''}>
        {(essay) => <EssayPlayer essay={essay} body={getBody(essay)} />}
      </PlayerLoader>
    </SeniorMode>
  );
}

function EssayPlayer({ essay: { id, title, language }, body }: { essay: Essay; body: string }) {
  const pages = useMemo(() => paginateText(body, language).map((text) => ({ text, language })), [body, language]);
  return (
    <NarrationPlayer
      playlist={[{ kind: 'essay', id, title, titleLanguage: language, pages }]}
      renderArt={() => (
        <NightSky>
          <ClothCover title={title} language={language} seed={id} style={styles.cover} />
        </NightSky>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { height: '76%' },
});
