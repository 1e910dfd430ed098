import type { FileAccess, NewFile } from '@/services/platform/types';

function downloadFile({ baseName, extension, mimeType, content }: NewFile): string {
  const fileName = `${baseName}.${extension}`;
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
  return fileName;
}

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's download directory stands in for the picked one. */
export const browserFiles: FileAccess = {
  pickDirectory: async () => ({ createFile: downloadFile }),
  async pickFile(maxByteCount) {
    const file = await openFileChooser();
    if (file === null) return null;
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'read', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
