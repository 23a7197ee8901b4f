import { Checkbox } from 'expo-checkbox';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, RowGroup, Text } from '../../components';
import { colors, spacing } from '../../theme';
import { FormIntro } from './FormIntro';
import { GuardianEmblem } from './GuardianEmblem';

const CONSENT_TERMS = [
  { name: 'purpose', icon: Paintbrush },
  { name: 'privacy', icon: EyeOff },
  { name: 'deletion', icon: Trash },
] as const;

/** The server stores a version of this text with each consent: raise it when the meaning changes. */
export function PhotoConsentForm({ isChecked, onChange }: { isChecked: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation('guardian');
  return (
    <>
      <GuardianEmblem icon={Camera} />
      <FormIntro title={t('consent.title')} message={t('consent.message')} />
      <RowGroup>
        {CONSENT_TERMS.map(({ name, icon }) => (
          <Row key={name} icon={icon} label={t(`consent.${name}.title`)} description={t(`consent.${name}.detail`)} />
        ))}
      </RowGroup>
      <Card variant="raised" backgroundColor={isChecked ? colors.primaryTint : undefined} style={styles.consent}>
        <Checkbox
          aria-label={t('consent.checkbox')}
          value={isChecked}
          color={isChecked ? colors.primary : colors.outline}
          hitSlop={spacing.md}
          onValueChange={onChange}
          style={styles.checkbox}
        />
        <Text aria-hidden suppressHighlighting onPress={() => onChange(!isChecked)} style={styles.label}>
          {t('consent.checkbox')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  consent: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  checkbox: { height: 26, width: 26 },
  label: { flex: 1 },
});
