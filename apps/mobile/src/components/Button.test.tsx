import { screen } from '@testing-library/react-native';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { SeniorMode } from '../theme';
import { Button } from './Button';

beforeEach(() => void mockApi());

test('a button with a disabled reason shows it and ignores presses', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Button label="Generate" disabledReason="Pick a mood." onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Generate', disabled: true }));

  expect(screen.getByText('Pick a mood.')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Button label="Generate" loading onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Generate', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('Senior mode enlarges the label and the touch target', async () => {
  await renderComponent(
    <SeniorMode>
      <Button label="Record" variant="text" onPress={jest.fn()} />
    </SeniorMode>,
  );

  expect(screen.getByRole('button', { name: 'Record' })).toHaveStyle({ minHeight: 60 });
  expect(screen.getByText('Record')).toHaveStyle({ fontSize: 19 });
});
