import { getDocumentAsync } from 'expo-document-picker';

export const documents = {
  /** Returns `{ uri, name, sizeBytes }`, or null if the user cancels. */
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const [{ uri, name, size }] = assets;
    return { uri, name, sizeBytes: size };
  },
};
