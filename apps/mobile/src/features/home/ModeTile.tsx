import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Text } from '../../components';
import { Scene, type SceneName } from '../../scenes';
import { colors, layout, spacing, useIsWide } from '../../theme';

interface ModeTileProps {
  title: string;
  description: string;
  scene: SceneName;
  /** Sets the text over the scene's empty left half instead of under it. */
  isTextOverlaid?: boolean;
  aspectRatio: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ModeTile({ title, description, scene, isTextOverlaid, aspectRatio, onPress, style }: ModeTileProps) {
  const isWide = useIsWide();
  const overlayStyle = [styles.overlay, isWide && styles.wideOverlay];
  const overlayTitleStyle = isWide ? styles.wideOverlayTitle : styles.overlayTitle;
  return (
    <Card variant="raised" padded={false} aria-label={`${title}. ${description}`} onPress={onPress} style={style}>
      <View style={{ aspectRatio }}>
        <Scene name={scene} />
      </View>
      <View style={isTextOverlaid ? overlayStyle : styles.caption}>
        <Text role="none" variant="heading" style={isTextOverlaid && overlayTitleStyle}>
          {title}
        </Text>
        <Text variant={isTextOverlaid && isWide ? 'body' : 'caption'} color={isTextOverlaid ? 'text' : 'textMuted'}>
          {description}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    borderTopColor: colors.outline,
    borderTopWidth: layout.outlineWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  overlay: { left: spacing.lg, position: 'absolute', top: spacing.md, width: '44%' },
  overlayTitle: { fontSize: 24, lineHeight: 32 },
  wideOverlay: { left: spacing.xxxl, top: spacing.xxl, width: '36%' },
  wideOverlayTitle: { fontSize: 40, lineHeight: 52 },
});
