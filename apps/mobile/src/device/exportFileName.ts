import type { ExportRequest } from './documents';
import { getFileExtension } from './filePath';

const FALLBACK_BASE_NAME = 'Dotori';
/** 50 code points of at most 4 bytes leave room for a suffix within the common limit of 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 50;
/**
 * Control and bidirectional characters, those that Windows forbids, and those that are special in a URI. Expo leaves
 * square brackets unescaped, and Android then fails to parse the file's URI.
 */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069<>:"/\\|?*%#[\]]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a file name for `request` that is valid on iOS, Android, macOS and Windows. */
export function getExportFileName({ path, title }: ExportRequest): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeTitle.replace(/^[. ]+/, '')]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(/[. ]+$/, '');
  const prefix = WINDOWS_DEVICE_NAME.test(baseName) ? '_' : '';
  return `${prefix}${baseName || FALLBACK_BASE_NAME}.${getFileExtension(path)}`;
}
