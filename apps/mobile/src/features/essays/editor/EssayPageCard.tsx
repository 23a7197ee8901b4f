import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components';
import { spacing, useIsWide } from '../../../theme';

/** The page that holds an essay's text. It fills the screen, and has a book's margins on a tablet. */
export function EssayPageCard({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Card variant="raised" style={[styles.page, isWide && styles.widePage]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md },
  widePage: { gap: spacing.xl, paddingHorizontal: 48, paddingVertical: spacing.xxxl },
});
