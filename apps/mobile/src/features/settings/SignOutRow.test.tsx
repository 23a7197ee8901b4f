import { fireEvent, screen } from '@testing-library/react-native';

import { renderRecorder } from '../../../test/memoryRecorder';
import { pressButton, renderComponent } from '../../../test/render';
import { SignOutRow } from './SignOutRow';

test('a half-typed memory counts as unsent work', async () => {
  const { device, unmount } = await renderRecorder();
  await pressButton('Type');
  await fireEvent.changeText(screen.getByLabelText('Your memory'), 'We had a');
  await unmount();
  const { user } = await renderComponent(<SignOutRow />, { device });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/^1 recording or edit is only on this phone/)).toBeOnTheScreen();
});
