export { useBookDownload } from './audio/useBookDownload';
export type { NarratedBook, NarratedPage, Playlist } from './book';
export { useListeningPositions } from './listeningPositions';
export { NarrationPlayer } from './player/NarrationPlayer';
export { PlayerLoader } from './player/PlayerLoader';
export { estimateListeningMinutes } from './text/estimateListeningMinutes';
export { paginateText } from './text/paginateText';
export { useDeleteNarration } from './useDeleteNarration';
export { VoiceSettingsScreen } from './voices/VoiceSettingsScreen';
