import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, ErrorNotice, QueryState, Sheet, Text, useToast } from '../../../components';
import { formatDate, useLanguage } from '../../../locales';
import { spacing } from '../../../theme';
import type { Essay } from '../essay';
import { useEssayVersions, useRestoreVersion } from '../queries';

interface VersionsSheetProps {
  essay: Essay;
  visible: boolean;
  onClose: () => void;
}

export function VersionsSheet({ essay, visible, onClose }: VersionsSheetProps) {
  const { t } = useTranslation('essays');
  return (
    <Sheet visible={visible} title={t('versions.title')} onClose={onClose}>
      <VersionList essay={essay} onRestored={onClose} />
    </Sheet>
  );
}

function VersionList({ essay, onRestored }: { essay: Essay; onRestored: () => void }) {
  const { t } = useTranslation('essays');
  const uiLanguage = useLanguage();
  const showToast = useToast();
  const query = useEssayVersions(essay.id);
  const restoration = useRestoreVersion(essay.id);

  function restoreVersion(versionId: string) {
    restoration.mutate(versionId, {
      onSuccess: () => {
        onRestored();
        showToast(t('versions.restored'), { tone: 'success' });
      },
    });
  }

  return (
    <QueryState query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState title={t('versions.empty.title')} message={t('versions.empty.message')} />
        ) : (
          <>
            <Text color="textMuted">{t('versions.explanation')}</Text>
            {items.map(({ id, title, body, isEdited, createdAt }) => (
              <Card key={id} style={styles.version}>
                <Text variant="captionLabel" color="textMuted">
                  {`${formatDate(createdAt, uiLanguage, 'shortWithTime')} · `}
                  {t(isEdited ? 'versions.edited' : 'versions.refined')}
                </Text>
                <Text variant="heading" language={essay.language}>
                  {title}
                </Text>
                <Text language={essay.language} numberOfLines={4}>
                  {body}
                </Text>
                <ErrorNotice error={restoration.variables === id ? restoration.error : null} />
                <Button
                  variant="secondary"
                  label={t('versions.restore')}
                  disabled={restoration.isPending}
                  onPress={() => restoreVersion(id)}
                />
              </Card>
            ))}
          </>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  version: { gap: spacing.md },
});
