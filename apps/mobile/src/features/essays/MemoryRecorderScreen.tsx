import type { ScreenProps } from '../../routes';
import { FinishedEssay } from './editor/FinishedEssay';
import { EssayLoader } from './EssayLoader';
import { MemoryRecorder } from './recorder/MemoryRecorder';

export function MemoryRecorderScreen({ route }: ScreenProps<'MemoryRecorder'>) {
  return (
    <EssayLoader essayId={route.params.essayId}>
      {(essay) => (essay.status === 'finished' ? <FinishedEssay essay={essay} /> : <MemoryRecorder essay={essay} />)}
    </EssayLoader>
  );
}
