import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/platform/PlatformServices';

/** The system may clear the cache directory at any time, so partial downloads are stored with the documents. */
function getDownloadDirectory(): Directory {
  return new Directory(Paths.document, 'downloads');
}

function getFile(name: string): File {
  return new File(getDownloadDirectory(), name);
}

export const files: FileStorage = {
  async listNames() {
    const directory = getDownloadDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : 0;
  },

  async append(name, bytes) {
    const file = getFile(name);
    if (!file.exists) file.create({ intermediates: true });
    // With a full disk on iOS, File.write's append mode raises an Objective-C exception that ends the process.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  read: (name) => getFile(name).bytes(),

  async remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
