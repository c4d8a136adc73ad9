import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet for `path`, under the name `fileName`. */
  async shareFile(path, { fileName, mimeType }) {
    const source = new File(Paths.document, path);
    // The copy stays inside the account's media directory, so that sign-out removes it.
    const shareDirectory = new Directory(source.parentDirectory, 'shared');
    shareDirectory.create({ idempotent: true });
    const copy = new File(shareDirectory, fileName);
    await source.copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
