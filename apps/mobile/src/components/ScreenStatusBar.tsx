import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** Sets the color of the status bar's text while its screen is shown. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }) {
  const navigation = use(NavigationContext);

  // iOS asks the native stack's top screen for the style, and ignores `StatusBar` while there is one.
  useLayoutEffect(() => {
    if (Platform.OS === 'ios') navigation?.setOptions({ statusBarStyle: style });
  }, [navigation, style]);

  return <StatusBar style={style} />;
}
