import { hairColorValues, hairStyleValues, type Schemas, skinToneValues } from '@dotori/api-types';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Sheet, Text } from '../../components';
import { Avatar, DEFAULT_APPEARANCE, HAIR_COLORS, SKIN_TONE_COLORS } from '../../sprites';
import { colors, layout, moodTints, radius, spacing, useIsCompact, useSizeClassValue } from '../../theme';
import { AppearanceOptions } from './AppearanceOptions';

type Appearance = Schemas['Appearance'];

interface AvatarBuilderProps {
  appearance: Appearance | null;
  onChange: (appearance: Appearance | null) => void;
}

export function AvatarBuilder({ appearance, onChange }: AvatarBuilderProps) {
  const { t } = useTranslation(['children', 'common']);
  const isCompact = useIsCompact();
  const summaryScale = useSizeClassValue({ compact: 3, regular: 4, wide: 7 });
  const previewScale = useSizeClassValue({ compact: 3, regular: 5, wide: 7 });
  const [isOpen, setIsOpen] = useState(false);
  const shownAppearance = appearance ?? DEFAULT_APPEARANCE;
  const updateAppearance = (change: Partial<Appearance>) => onChange({ ...shownAppearance, ...change });

  function closeWith(finalAppearance: Appearance | null) {
    onChange(finalAppearance);
    setIsOpen(false);
  }

  return (
    <>
      <Card variant="raised" backgroundColor={moodTints.happy} style={styles.summary}>
        <Avatar appearance={appearance} scale={summaryScale} />
        <View style={styles.summaryText}>
          <Text variant="caption">{t('appearance.hint')}</Text>
          <Button
            variant="secondary"
            size="small"
            icon={isCompact ? undefined : Shirt}
            label={t('appearance.change')}
            onPress={() => setIsOpen(true)}
          />
        </View>
      </Card>
      <Sheet
        visible={isOpen}
        title={t('appearance.change')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common:done')} onPress={() => closeWith(shownAppearance)} />}
      >
        <View style={styles.preview}>
          <Avatar appearance={shownAppearance} scale={previewScale} />
        </View>
        <AppearanceOptions
          label={t('appearance.skinTone')}
          values={skinToneValues}
          selectedValue={shownAppearance.skinTone}
          getLabel={(skinTone) => t(`skinTone.${skinTone}`)}
          renderPreview={(skinTone) => (
            <View style={[styles.swatch, { backgroundColor: SKIN_TONE_COLORS[skinTone] }]} />
          )}
          onSelect={(skinTone) => updateAppearance({ skinTone })}
        />
        <AppearanceOptions
          label={t('appearance.hairStyle')}
          values={hairStyleValues}
          selectedValue={shownAppearance.hairStyle}
          getLabel={(hairStyle) => t(`hairStyle.${hairStyle}`)}
          renderPreview={(hairStyle) => <Avatar appearance={{ ...shownAppearance, hairStyle }} />}
          onSelect={(hairStyle) => updateAppearance({ hairStyle })}
        />
        <AppearanceOptions
          label={t('appearance.hairColor')}
          values={hairColorValues}
          selectedValue={shownAppearance.hairColor}
          getLabel={(hairColor) => t(`hairColor.${hairColor}`)}
          renderPreview={(hairColor) => (
            <View style={[styles.swatch, { backgroundColor: HAIR_COLORS[hairColor].base }]} />
          )}
          onSelect={(hairColor) => updateAppearance({ hairColor })}
        />
        <AppearanceOptions
          label={t('appearance.glasses')}
          values={[false, true]}
          selectedValue={shownAppearance.hasGlasses}
          getLabel={(hasGlasses) => t(hasGlasses ? 'appearance.withGlasses' : 'appearance.withoutGlasses')}
          renderPreview={(hasGlasses) => <Avatar appearance={{ ...shownAppearance, hasGlasses }} />}
          onSelect={(hasGlasses) => updateAppearance({ hasGlasses })}
        />
        {appearance && (
          <Button variant="text" size="small" label={t('appearance.clear')} onPress={() => closeWith(null)} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  preview: { alignSelf: 'center', padding: spacing.md, borderRadius: radius.lg, backgroundColor: moodTints.happy },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: layout.outlineWidth,
    borderColor: colors.outline,
  },
});
