import { StyleSheet } from 'react-native';

export const controlStyles = StyleSheet.create({
  button: { alignItems: 'center', height: 52, justifyContent: 'center', width: 52 },
});
