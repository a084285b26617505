import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from '../services/pdf-viewer.ts';

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  // The Android view reads `source` as a path, without decoding it. The iOS view parses a URL.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return <PdfRendererView source={source} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({ viewer: { backgroundColor: 'transparent' } });
