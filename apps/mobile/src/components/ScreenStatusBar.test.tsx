import { screen } from '@testing-library/react-native';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { ScreenStatusBar } from './ScreenStatusBar';

test('on iOS the style reaches the native screen', async () => {
  mockApi();

  await renderComponent(<ScreenStatusBar style="light" />);

  expect(screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1)).toHaveProp('statusBarStyle', 'light');
});
