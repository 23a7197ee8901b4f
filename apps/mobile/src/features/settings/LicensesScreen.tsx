import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Screen, Sheet, Text } from '../../components';
import licenses from './licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  // The package stays selected while its sheet fades out.
  const [selectedPackage, setSelectedPackage] = useState<(typeof licenses)[number] | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen title={t('licenses.title')} offlineBanner={false}>
      <Text color="textMuted">{t('licenses.introduction')}</Text>
      <RowGroup>
        {licenses.map((entry) => (
          <Row
            key={entry.name}
            label={entry.name}
            language="en"
            description={entry.license}
            onPress={() => {
              setSelectedPackage(entry);
              setIsSheetOpen(true);
            }}
          />
        ))}
      </RowGroup>
      <Sheet visible={isSheetOpen} title={selectedPackage?.name ?? ''} onClose={() => setIsSheetOpen(false)}>
        <Text variant="caption" language="en" selectable>
          {selectedPackage?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
