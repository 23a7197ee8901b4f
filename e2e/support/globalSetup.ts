import { buildApi } from '../../dev/stack/apiProcess.ts';
import { buildPreview } from '../../dev/stack/previewBuild.ts';

export default async function buildApiAndPreview(): Promise<void> {
  // Workers inherit this variable, so each finds the server built.
  [process.env.API_EXECUTABLE] = await Promise.all([buildApi('dev'), buildPreview()]);
}
