import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType, ReactNode } from 'react';

import { recordAnnouncements } from '../../test/announcements';
import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

const coveredNavigation = { isFocused: () => false } as ContextType<typeof NavigationContext>;

function CoveredScreen({ children }: { children: ReactNode }) {
  return <NavigationContext value={coveredNavigation}>{children}</NavigationContext>;
}

test('a message is announced once, however often it renders', async () => {
  const announcements = recordAnnouncements();
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'Saved' });

  await rerender('Saved');

  expect(announcements).toEqual(['Saved']);
});

test('a screen that another one covers announces nothing', async () => {
  const announcements = recordAnnouncements();

  await renderHook(useAnnouncement, { initialProps: 'Saved', wrapper: CoveredScreen });

  expect(announcements).toEqual([]);
});

test('useChangeAnnouncement announces the initial message only when it returns', async () => {
  const announcements = recordAnnouncements();
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: 'May' });

  await rerender('April');
  await rerender('May');

  expect(announcements).toEqual(['April', 'May']);
});
