import type { ScreenProps } from '../../routes';
import { EssayEditor } from './editor/EssayEditor';
import { FailedEssay } from './editor/FailedEssay';
import { FinishedEssay } from './editor/FinishedEssay';
import { GeneratingEssay } from './editor/GeneratingEssay';
import { EssayLoader } from './EssayLoader';
import { MemoryRecorder } from './recorder/MemoryRecorder';

const viewsByStatus = {
  recording: MemoryRecorder,
  generating: GeneratingEssay,
  failed: FailedEssay,
  ready: EssayEditor,
  finished: FinishedEssay,
};

export function EssayScreen({ route }: ScreenProps<'Essay'>) {
  return (
    <EssayLoader essayId={route.params.essayId}>
      {(essay) => {
        const StatusView = viewsByStatus[essay.status];
        return <StatusView essay={essay} />;
      }}
    </EssayLoader>
  );
}
