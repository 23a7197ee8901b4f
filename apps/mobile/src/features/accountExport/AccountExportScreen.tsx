import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookImage from 'lucide-react-native/icons/book-image';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOfflineReason } from '../../api';
import { Button, Card, ErrorNotice, Notice, Row, RowGroup, Screen, Text, useAnnouncement } from '../../components';
import { Scene } from '../../scenes';
import { colors, spacing } from '../../theme';
import { useGuardianAction } from '../guardian';
import { ArchiveActions } from './ArchiveActions';
import { formatMegabytes } from './formatMegabytes';
import { useAccountExport } from './useAccountExport';

const CONTENTS = [
  { name: 'stories', icon: BookImage },
  { name: 'essays', icon: AudioLines },
  { name: 'pdfs', icon: FileText },
  { name: 'index', icon: Globe },
] as const;

function ExportControls() {
  const { t } = useTranslation(['accountExport', 'common']);
  const offlineReason = useOfflineReason();
  const runGuardianAction = useGuardianAction();
  const { archive, error, isDownloading, receivedBytes, startDownload, cancelDownload } = useAccountExport();
  useAnnouncement(isDownloading ? t('progress.title') : null);

  if (archive) {
    return (
      <>
        <Notice
          announced
          tone="success"
          title={t('ready.title', { size: formatMegabytes(archive.sizeBytes) })}
          message={t('ready.message')}
        />
        <ArchiveActions archive={archive} />
      </>
    );
  }
  if (isDownloading) {
    return (
      <>
        <RowGroup>
          <Row
            leading={<ActivityIndicator aria-hidden color={colors.primary} />}
            label={t('progress.title')}
            description={t('progress.message')}
            value={receivedBytes > 0 ? formatMegabytes(receivedBytes) : undefined}
          />
        </RowGroup>
        <Button variant="secondary" label={t('common:cancel')} onPress={cancelDownload} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={Package}
        label={error ? t('common:retry') : t('start')}
        disabledReason={offlineReason}
        onPress={() => runGuardianAction('unlock', startDownload)}
      />
    </>
  );
}

export function AccountExportScreen() {
  const { t } = useTranslation('accountExport');
  return (
    <Screen title={t('title')} footer={<ExportControls />}>
      <Card variant="raised" padded={false} style={styles.hero}>
        <Scene name="cottage" align="bottom" />
      </Card>
      <View style={styles.intro}>
        <Text variant="heading">{t('heading')}</Text>
        <Text color="textMuted">{t('message')}</Text>
      </View>
      <RowGroup>
        {CONTENTS.map(({ name, icon }) => (
          <Row key={name} icon={icon} label={t(`contents.${name}.title`)} description={t(`contents.${name}.detail`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.6 },
  intro: { gap: spacing.xs },
});
