export { AccountExportScreen } from './AccountExportScreen';
