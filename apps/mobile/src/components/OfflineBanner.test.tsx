import { act } from '@testing-library/react-native';

import { recordAnnouncements } from '../../test/announcements';
import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { OfflineBanner } from './OfflineBanner';

test('losing the connection is announced', async () => {
  mockApi();
  const announcements = recordAnnouncements();
  const { device } = await renderComponent(<OfflineBanner />);

  await act(() => device.networkMonitor.setOnline(false));

  expect(announcements).toEqual([expect.stringMatching(/offline/i)]);
});
