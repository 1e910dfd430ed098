import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFiles } from '../deviceFiles';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

const newFile = {
  baseName: 'backup',
  extension: 'zip',
  mimeType: 'application/zip',
  content: 'content',
};
const nativeFile = {
  size: 3,
  bytes: jest.fn(async () => Uint8Array.of(1, 2, 3)),
  write: jest.fn(),
  delete: jest.fn(),
};

function pickDirectoryWith(fileNames) {
  Directory.pickDirectoryAsync.mockResolvedValue({
    list: () => fileNames.map((name) => ({ name })),
    createFile: () => nativeFile,
  });
  return deviceFiles.pickDirectory();
}

describe('pickDirectory', () => {
  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null on %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await deviceFiles.pickDirectory()).toBeNull();
    },
  );

  it('numbers a new file instead of replacing an existing one', async () => {
    const directory = await pickDirectoryWith(['backup.zip', 'Backup-2.zip']);

    expect(directory.createFile(newFile)).toBe('backup-3.zip');
  });

  it('deletes a partly written file', async () => {
    const directory = await pickDirectoryWith([]);
    nativeFile.write.mockImplementationOnce(() => {
      throw new Error('No space left');
    });

    expect(() => directory.createFile(newFile)).toThrow('No space left');
    expect(nativeFile.delete).toHaveBeenCalledTimes(1);
  });
});

describe('pickFile', () => {
  beforeEach(() => File.pickFileAsync.mockResolvedValue({ canceled: false, result: nativeFile }));

  it('returns null on cancellation', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await deviceFiles.pickFile(3)).toBeNull();
  });

  it('returns the bytes of a file within the limit', async () => {
    expect(await deviceFiles.pickFile(3)).toEqual({
      status: 'read',
      bytes: Uint8Array.of(1, 2, 3),
    });
  });

  it('does not read a file over the limit', async () => {
    expect(await deviceFiles.pickFile(2)).toEqual({ status: 'tooLarge' });
    expect(nativeFile.bytes).not.toHaveBeenCalled();
  });

  it("deletes iOS's temporary copy, and never Android's original", async () => {
    await deviceFiles.pickFile(3);

    expect(nativeFile.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });
});
