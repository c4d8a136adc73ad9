import { WebView } from 'react-native-webview';

export const isPdfViewAvailable = () => true;

// The web view of iOS shows a PDF by itself.
export function NativePdfView({ uri, ...viewProps }) {
  return <WebView source={{ uri }} originWhitelist={['file://*']} {...viewProps} />;
}
