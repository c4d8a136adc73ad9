import { consumePickerResult } from './cacheFiles.js';

export const getDocumentAsync = async () => consumePickerResult('DocumentPicker');
