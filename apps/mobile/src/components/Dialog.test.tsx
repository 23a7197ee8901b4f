import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { ConfirmDialog } from './Dialog';

function OpenDialog({ onHidden }: { onHidden: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmDialog
      visible={isVisible}
      title="Delete it?"
      message="It will be gone."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    />
  );
}

beforeEach(() => void mockApi());

test('onHidden fires once, after the dialog has left the screen', async () => {
  const onHidden = jest.fn();
  const { user } = await renderComponent(<OpenDialog onHidden={onHidden} />);

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByText('Delete it?')).not.toBeOnTheScreen();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('onHidden does not fire when an open dialog is unmounted', async () => {
  const onHidden = jest.fn();
  const { unmount } = await renderComponent(<OpenDialog onHidden={onHidden} />);

  await unmount();

  expect(onHidden).not.toHaveBeenCalled();
});
