import { takePickerResult } from './cacheFiles.js';

export const getDocumentAsync = async () => takePickerResult('DocumentPicker');
