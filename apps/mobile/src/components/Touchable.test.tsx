import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Touchable } from './Touchable';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'button'],
  ['android', 'tab'],
] as const)('on %s a tab has the role %s', async (platform, expectedRole) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await render(<Touchable role="tab" aria-label="Library" aria-selected />);

  expect(screen.getByRole(expectedRole, { name: 'Library' })).toBeSelected();
});
