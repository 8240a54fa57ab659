import { files } from './files';

const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };
const mockOpen = jest.fn(() => mockHandle);

jest.mock('expo-file-system', () => ({
  Paths: {},
  FileMode: { Append: 'wa' },
  Directory: class {},
  File: class {
    exists = true;
    open = mockOpen;
  },
}));

beforeEach(() => jest.clearAllMocks());

it('appends through a file handle', async () => {
  await files.append('pack.part', Uint8Array.of(1, 2));

  expect(mockOpen).toHaveBeenCalledWith('wa');
  expect(mockHandle.writeBytes).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

it('closes the handle when the write fails', async () => {
  mockHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(files.append('pack.part', Uint8Array.of(1))).rejects.toThrow('No space left');

  expect(mockHandle.close).toHaveBeenCalled();
});
