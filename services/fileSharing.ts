import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  /** Writes `value` to a temporary JSON file and hands it to the system share sheet. */
  shareJson(fileName: string, value: unknown): Promise<void>;
  /** Deletes the temporary files. `shareJson` cannot: on Android the receiving app may read after it resolves. */
  clear(): Promise<void>;
}

const DIRECTORY_NAME = 'exports';

export const deviceFileSharing: FileSharing = {
  async shareJson(fileName, value) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(JSON.stringify(value, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async clear() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};
