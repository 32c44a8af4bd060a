import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { writeTemporaryFile } from '@dev/stand-ins/writeTemporaryFile';

/** Opens the browser's file chooser. Resolves to no files if the user cancels. */
export function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...options,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([bytes.slice()], { type });
}

export async function writeTemporaryBlob(
  fileStorage: MemoryFileStorage,
  blob: Blob,
): Promise<string> {
  return writeTemporaryFile(
    fileStorage,
    new Uint8Array(await blob.arrayBuffer()),
  );
}

const objectUrls = new WeakMap<Uint8Array, string>();

export function getObjectUrl(bytes: Uint8Array): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
  objectUrls.set(bytes, url);
  return url;
}
