import type { DocumentPicker } from '@app/services/fileTransferServices';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';

import { chooseFiles, createBlob, writeTemporaryBlob } from './browserFiles';

export function createDocumentPicker(
  fileStorage: MemoryFileStorage,
): DocumentPicker {
  return {
    async pickDocument(kind) {
      const [file] = await chooseFiles({
        accept: kind === 'backup' ? '.zip' : '',
        multiple: false,
      });
      return file
        ? {
            path: await writeTemporaryBlob(fileStorage, file),
            fileName: file.name,
            byteCount: file.size,
          }
        : null;
    },
    async saveDocument(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        createBlob(await fileStorage.readBytes(path), mimeType),
      );
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      return 'saved';
    },
  };
}
