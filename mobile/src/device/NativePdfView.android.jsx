import { isRunningInExpoGo } from 'expo';
import PdfRendererView from 'react-native-pdf-renderer';

// Android's web view shows no PDF, and Expo Go lacks the native view that does.
export const isPdfViewAvailable = () => !isRunningInExpoGo();

export function NativePdfView({ uri, ...viewProps }) {
  return <PdfRendererView source={uri} distanceBetweenPages={8} {...viewProps} />;
}
