import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from '../documents';
import { getFile } from './files';

export function PdfViewer({ path, label, onPageChange, onError }: PdfViewerProps) {
  return (
    <View aria-label={label} style={styles.container}>
      <PdfRendererView
        source={getFile(path).uri}
        distanceBetweenPages={12}
        onPageChange={(pageIndex, pageCount) => onPageChange?.({ pageIndex, pageCount })}
        onError={onError}
        style={styles.pages}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pages: { backgroundColor: 'transparent' },
});
