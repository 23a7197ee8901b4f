import type { ComponentType } from 'react';

/** A Lucide icon, imported from `lucide-react-native/icons/<name>` so that the bundle holds only those in use. */
export type Icon = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
