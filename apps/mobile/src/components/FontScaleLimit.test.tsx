import { screen } from '@testing-library/react-native';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { Dialog } from './Dialog';
import { Screen } from './Screen';
import { Text } from './Text';

beforeEach(() => void mockApi());

test('a screen limits the system text size in its footer but not in its content', async () => {
  await renderComponent(
    <Screen footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Screen>,
  );

  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.4);
  expect(screen.getByText('Content')).not.toHaveProp('maxFontSizeMultiplier');
});

test('a dialog that a footer renders has no limit', async () => {
  const dialog = <Dialog visible title="Title" message="Message" actions={[]} onClose={jest.fn()} />;

  await renderComponent(<Screen footer={dialog}>{null}</Screen>);

  expect(screen.getByText('Message')).not.toHaveProp('maxFontSizeMultiplier');
});
