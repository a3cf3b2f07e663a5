import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {readFile, stat, unlink, writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import {createFiles} from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const files = createFiles();
const FAILED_COPY = [{status: 'error', copyError: 'No data was copied'}];

async function pickThreeByteFile(reportedSize: number | null) {
  (pick as jest.Mock).mockResolvedValue([
    {uri: 'content://1', name: '账单.csv', size: reportedSize},
  ]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    {status: 'success', localUri: 'file:///my%20caches/1/picked-file'},
  ]);
  (stat as jest.Mock).mockResolvedValue({size: 3});
  (readFile as jest.Mock).mockResolvedValue('1tAK');
  return (await files.pickFile())!;
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('pickFile', () => {
  it('resolves null when the user cancels', async () => {
    (pick as jest.Mock).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pickFile()).toBeNull();
  });

  it('returns bytes that are not UTF-8 unchanged', async () => {
    const file = await pickThreeByteFile(3);

    expect(await file.readBytes(3)).toEqual(Uint8Array.of(0xd6, 0xd0, 0x0a));
  });

  it('deletes the local copy by its decoded path', async () => {
    await (await pickThreeByteFile(3)).readBytes(3);

    expect(unlink).toHaveBeenCalledWith('/my caches/1');
  });

  it('refuses an oversized file without copying it', async () => {
    const file = await pickThreeByteFile(3);

    expect(await file.readBytes(2)).toBeNull();
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size without reading it', async () => {
    const file = await pickThreeByteFile(null);

    expect(await file.readBytes(2)).toBeNull();
    expect(readFile).not.toHaveBeenCalled();
  });

  it('rejects when the copy fails', async () => {
    const file = await pickThreeByteFile(3);
    (keepLocalCopy as jest.Mock).mockResolvedValue(FAILED_COPY);

    await expect(file.readBytes(3)).rejects.toThrow('No data was copied');
  });

  it('reads an empty file, which Android cannot copy', async () => {
    const file = await pickThreeByteFile(0);
    (keepLocalCopy as jest.Mock).mockResolvedValue(FAILED_COPY);

    expect(await file.readBytes(3)).toEqual(new Uint8Array());
  });
});

describe('shareFile', () => {
  const sharedFile = {
    name: 'March #1.csv',
    mimeType: 'text/csv',
    content: '餐\ud83d',
  };

  it('writes UTF-8, replacing a lone surrogate', async () => {
    await files.shareFile(sharedFile);

    expect(writeFile).toHaveBeenCalledWith(
      '/caches/export/March #1.csv',
      '6aSQ77+9',
      'base64',
    );
  });

  it('shares an encoded file URL and accepts cancellation', async () => {
    await files.shareFile(sharedFile);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/export/March%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the previous export', async () => {
    await files.shareFile(sharedFile);

    expect(unlink).toHaveBeenCalledWith('/caches/export');
  });
});
