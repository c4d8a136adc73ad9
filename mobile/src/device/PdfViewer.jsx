import { useState } from 'react';
// Without an extension, so that Android resolves its own file.
import { isPdfViewAvailable, NativePdfView } from './NativePdfView';

/**
 * Shows the file at `uri`, whose name ends in ".pdf", with the system's own renderer. Shows
 * `fallback` where that fails.
 */
export function PdfViewer({ uri, backgroundColor, fallback }) {
  const [failedUri, setFailedUri] = useState(null);
  if (failedUri === uri || !isPdfViewAvailable()) return fallback;
  return (
    <NativePdfView
      key={uri}
      uri={uri}
      testID="pdf-viewer"
      style={{ flex: 1, backgroundColor }}
      onError={() => setFailedUri(uri)}
    />
  );
}
