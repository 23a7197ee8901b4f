import { recordAnnouncements } from '../../test/announcements';
import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { Notice } from './Notice';

beforeEach(() => void mockApi());

test.each([
  ['danger', ['No sound']],
  ['warning', ['No sound']],
  ['info', []],
  ['success', []],
] as const)('a notice with the tone %s announces %j', async (tone, expected) => {
  const announcements = recordAnnouncements();

  await renderComponent(<Notice tone={tone} message="No sound" />);

  expect(announcements).toEqual(expected);
});
