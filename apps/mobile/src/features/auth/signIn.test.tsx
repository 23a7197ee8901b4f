import { screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { createFakeDevice } from '../../../test/device';
import { buildUser } from '../../../test/records/account';
import { renderApp } from '../../../test/render';

let server: MockApi;

beforeEach(() => {
  server = mockApi();
  server.on('post', '/auth/code', { resendAfterSeconds: 60 });
  server.on('post', '/auth/verify', { token: 'new-token', user: buildUser() });
});

async function submitEmail(text = 'parent@example.com') {
  const { user } = await renderApp({ signedIn: false });
  await user.paste(screen.getByLabelText('Your email'), text);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
  return user;
}

test('Welcome starts in the first supported language of the phone', async () => {
  const device = createFakeDevice();
  device.localeProvider.languageCodes = ['fr', 'ja', 'en'];

  await renderApp({ device, signedIn: false });

  expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
});

test('the code is requested in the language picked on Welcome', async () => {
  const { user } = await renderApp({ signedIn: false });

  await user.press(screen.getByRole('radio', { name: '한국어' }));
  await user.paste(screen.getByLabelText('이메일 주소'), 'parent@example.com');
  await user.press(screen.getByRole('button', { name: '인증번호 받기' }));

  expect(server.getRequests('post', '/auth/code')[0]?.body).toEqual({ email: 'parent@example.com', language: 'ko' });
});

test('a malformed address is named beside the field and nothing is sent', async () => {
  await submitEmail('parent@example');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
  expect(server.getRequests('post', '/auth/code')).toEqual([]);
});

test('a mail failure is shown and the address stays', async () => {
  server.fail('post', '/auth/code', 'mail_unavailable', { status: 503 });

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send the email/);
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('parent@example.com');
});

test('offline, sending a code is disabled and says why', async () => {
  const device = createFakeDevice();
  device.networkMonitor.setOnline(false);

  await renderApp({ device, signedIn: false });

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to do this.')).toBeOnTheScreen();
});

test('a pasted full-width code with a space signs in', async () => {
  const user = await submitEmail();

  await user.paste(await screen.findByLabelText('Sign-in code'), '１２３ ４５６');

  expect(await screen.findByText('What shall we make?')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/verify')[0]?.body.code).toBe('123456');
});

test('a wrong code is named beside the field and stays for correction', async () => {
  server.fail('post', '/auth/verify', 'invalid_code');
  const user = await submitEmail();

  await user.paste(await screen.findByLabelText('Sign-in code'), '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('000000');
});

test('a new code cannot be requested during the wait that the server sets', async () => {
  await submitEmail();

  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
});

test('going back and submitting the same address reuses the mailed code', async () => {
  const user = await submitEmail();

  await user.press(await screen.findByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/code')).toHaveLength(1);
});

test('a 401 returns to Welcome and says that the work is safe', async () => {
  server.fail('get', '/library', 'unauthorized');

  await renderApp();

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});
