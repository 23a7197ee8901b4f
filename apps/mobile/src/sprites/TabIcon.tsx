import { ACTIVE_TAB_PALETTE, INACTIVE_TAB_PALETTE, TAB_ICONS } from './grids/tabIcons';
import { PixelSprite } from './PixelSprite';

interface TabIconProps {
  name: keyof typeof TAB_ICONS;
  isActive: boolean;
  scale?: number;
}

export function TabIcon({ name, isActive, scale = 2 }: TabIconProps) {
  const palette = isActive ? ACTIVE_TAB_PALETTE : INACTIVE_TAB_PALETTE;
  return <PixelSprite grid={TAB_ICONS[name]} palette={palette} scale={scale} />;
}
