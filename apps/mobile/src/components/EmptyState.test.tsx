import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render';
import { EmptyState } from './EmptyState';

test.each([
  ['You are offline.', 'You are offline'],
  ['当前没有网络。', '当前没有网络'],
  ['Who is the hero?', 'Who is the hero?'],
])('the title %s is shown as the heading %s', async (title, expected) => {
  await renderComponent(<EmptyState title={title} />);

  expect(screen.getByRole('heading')).toHaveTextContent(expected);
});
