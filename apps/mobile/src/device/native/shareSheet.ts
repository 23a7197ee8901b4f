import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportRequest, ShareSheet } from '../documents';
import { getExportFileName } from '../exportFileName';
import { getMimeType } from '../filePath';
import { createStagingDirectory, deleteIfPresent, getExistingFile } from './files';
import { getErrorCode } from './nativeErrorCode';

const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const MAX_NAME_SUFFIX = 99;

/** Other apps take the name from the file, and the stored file is named by its id. */
async function createNamedCopy(request: ExportRequest): Promise<File> {
  const copy = new File(createStagingDirectory(), getExportFileName(request));
  await getExistingFile(request.path).copy(copy);
  return copy;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLATION_CODES.includes(getErrorCode(error) ?? '')) return null;
    throw error;
  }
}

/** Resolves to false when the name is taken. An Android `content://` directory can only be asked by trying. */
async function copyIfAbsent(file: File, directory: Directory): Promise<boolean> {
  if (Platform.OS === 'ios' && new File(directory, file.name).exists) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    throw error;
  }
}

async function copyWithUnusedName(file: File, directory: Directory): Promise<void> {
  const { name, extension } = file;
  for (let suffix = 2; !(await copyIfAbsent(file, directory)); suffix += 1) {
    if (suffix > MAX_NAME_SUFFIX) throw new Error(`The directory has ${MAX_NAME_SUFFIX} files of this name.`);
    file.moveSync(new File(file.parentDirectory, `${name.slice(0, -extension.length)} (${suffix})${extension}`));
  }
}

export function createShareSheet(): ShareSheet {
  let isSharing = false;
  let sharedCopy: File | undefined;
  return {
    async share(request) {
      // Android throws on a second call while the sheet is open.
      if (isSharing) return;
      isSharing = true;
      try {
        // The receiving app may still be reading a copy when the sheet closes, so it stays until the next one.
        if (sharedCopy !== undefined) deleteIfPresent(sharedCopy.parentDirectory);
        sharedCopy = await createNamedCopy(request);
        await shareAsync(sharedCopy.uri, { mimeType: getMimeType(request.path) });
      } finally {
        isSharing = false;
      }
    },
    async saveToDevice(request) {
      const directory = await pickDirectory();
      if (directory === null) return 'cancelled';
      const copy = await createNamedCopy(request);
      try {
        await copyWithUnusedName(copy, directory);
        return 'saved';
      } finally {
        deleteIfPresent(copy.parentDirectory);
      }
    },
    openInSystemViewer: async (path) => getExistingFile(path).preview({ mimeType: getMimeType(path) }),
  };
}
