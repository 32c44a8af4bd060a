import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@app/services/fileTransferServices';

import { toFilePath, toFileUri } from './fileUri';

const DOCUMENT_TYPES = {
  // Android's document providers disagree on the MIME type of a ZIP file.
  backup:
    Platform.OS === 'android'
      ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream']
      : [types.zip],
  // Any file can be picked, so that the importer can say how to convert a workbook.
  spreadsheet: [types.allFiles],
};

/** The library reports a cancelled dialog as a rejection. */
function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const [source] = await pick({ type: DOCUMENT_TYPES[kind] }).catch(
      ignoreCancellation,
    );
    if (!source) {
      return null;
    }
    // On Android the source is a content:// URI, with no path and an optional size.
    const [copy] = await keepLocalCopy({
      files: [{ uri: source.uri, fileName: kind }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = toFilePath(copy.localUri);
    const { size } = await stat(path);
    return { path, fileName: source.name ?? kind, byteCount: size };
  },
  async saveDocument(path, mimeType) {
    const [target] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // iOS moves the file by default.
      copy: true,
    }).catch(ignoreCancellation);
    if (target?.error) {
      throw new Error(`saveDocuments failed: ${target.error}`);
    }
    return target ? 'saved' : 'cancelled';
  },
};
