export { ChildForm } from './ChildForm';
export { ChildFormScreen } from './ChildFormScreen';
export { ChildListScreen } from './ChildListScreen';
export { ChildPicker } from './ChildPicker';
export { COMPANION_ICONS } from './companionIcons';
export { useChildren } from './queries';
