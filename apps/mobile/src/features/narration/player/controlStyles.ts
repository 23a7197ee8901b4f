import { StyleSheet } from 'react-native';

export const controlStyles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minHeight: 52, minWidth: 52 },
});
