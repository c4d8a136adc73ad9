import { isRunningInExpoGo } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { WebView } from 'react-native-webview';

/**
 * Shows the file at `uri`, whose name ends in ".pdf", with the system's own renderer. Shows
 * `fallback` where that fails.
 */
export function PdfViewer({ uri, backgroundColor, fallback }) {
  const [failedUri, setFailedUri] = useState(null);
  const viewProps = {
    testID: 'pdf-viewer',
    style: { flex: 1, backgroundColor },
    onError: () => setFailedUri(uri),
  };
  if (failedUri === uri) return fallback;
  if (Platform.OS === 'ios') {
    return <WebView key={uri} source={{ uri }} originWhitelist={['file://*']} {...viewProps} />;
  }
  // Android's web view shows no PDF, and Expo Go lacks the native view that does.
  if (isRunningInExpoGo()) return fallback;
  return <PdfRendererView key={uri} source={uri} distanceBetweenPages={8} {...viewProps} />;
}
