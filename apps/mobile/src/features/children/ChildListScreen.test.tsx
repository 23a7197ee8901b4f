import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { buildChild } from '../../../test/records/stories';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { ChildListScreen } from './ChildListScreen';

test('an empty list leads to the form', async () => {
  mockApi().on('get', '/children', []);
  const { user } = await renderScreen('ChildList', ChildListScreen);

  await user.press(await screen.findByRole('button', { name: 'Add a child' }));

  expect(getCurrentRoute().name).toBe('ChildForm');
});

test('translates preset interests and shows the others as typed', async () => {
  mockApi().on('get', '/children', [buildChild({ interests: ['dinosaurs', 'kites'] })]);

  await renderScreen('ChildList', ChildListScreen, { language: 'ko' });

  expect(await screen.findByText('공룡 · kites')).toBeOnTheScreen();
});

test('a profile leads to a new story for that child', async () => {
  mockApi().on('get', '/children', [buildChild()]);
  const { user } = await renderScreen('ChildList', ChildListScreen);

  await user.press(await screen.findByRole('button', { name: 'New story for Mina' }));

  expect(getCurrentRoute()).toEqual({ name: 'NewStory', params: { childId: 'child-mina' } });
});
