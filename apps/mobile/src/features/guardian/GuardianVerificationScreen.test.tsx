import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { chooseNewPin, enterDigits, enterPin, mockGuardian } from '../../../test/guardian';
import { buildGuardianStatus, UNVERIFIED_STATUS } from '../../../test/records/guardian';
import { getCurrentRoute, pressButton, renderScreen } from '../../../test/render';
import { GuardianVerificationScreen } from './GuardianVerificationScreen';

let server: MockApi;

const renderVerification = () => renderScreen('GuardianVerification', GuardianVerificationScreen);
const getVerifications = () => server.getRequests('post', '/guardian/verify').map(({ body }) => body);

async function answerGate(birthYear = '1988', answer = '102') {
  await enterDigits('Your year of birth', birthYear);
  await enterDigits('What is 17 × 6?', answer);
  await pressButton('Continue');
}

async function renderConsentStep() {
  await renderVerification();
  await answerGate();
  await chooseNewPin('2580');
}

beforeEach(() => {
  server = mockApi();
  mockGuardian(server, UNVERIFIED_STATUS);
  server.on('post', '/guardian/challenge', { id: 'challenge-1', multiplicand: 17, multiplier: 6 });
  server.on('post', '/guardian/verify', buildGuardianStatus());
});

test('the three steps make one request, and the screen closes', async () => {
  await renderConsentStep();

  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Agree and continue');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(getVerifications()).toEqual([
    { challengeId: 'challenge-1', answer: 102, birthYear: 1988, pin: '2580', photoConsent: true },
  ]);
});

test('the photo consent is optional and starts unticked', async () => {
  await renderConsentStep();

  await pressButton('Continue without photos');

  await waitFor(() => expect(getVerifications()).toMatchObject([{ photoConsent: false }]));
});

test('a child’s year and a wrong answer are each named at their field', async () => {
  await renderVerification();

  await answerGate(String(new Date().getFullYear() - 8), '100');

  expect(screen.getByText('A guardian must be 18 or older.')).toBeOnTheScreen();
  expect(screen.getByText('That answer isn’t right. Please check it.')).toBeOnTheScreen();
});

test('two different PINs start the PIN over', async () => {
  await renderVerification();
  await answerGate();

  await enterDigits('New PIN', '2580');
  await enterDigits('Repeat the new PIN', '2581');

  expect(screen.getByText('The two PINs didn’t match. Please start again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New PIN')).toBeOnTheScreen();
});

test('an expired question is replaced, and the year and PIN are kept', async () => {
  await renderConsentStep();
  server.fail('post', '/guardian/verify', 'challenge_expired');
  server.on('post', '/guardian/challenge', { id: 'challenge-2', multiplicand: 14, multiplier: 8 });
  await pressButton('Continue without photos');

  await enterDigits('What is 14 × 8?', '112');
  await pressButton('Continue');
  await pressButton('Continue without photos');

  await waitFor(() =>
    expect(getVerifications()[1]).toMatchObject({
      challengeId: 'challenge-2',
      answer: 112,
      birthYear: 1988,
      pin: '2580',
    }),
  );
});

test('an unreachable server keeps the last step', async () => {
  server.disconnect('post', '/guardian/verify');
  await renderConsentStep();

  await pressButton('Continue without photos');

  expect(await screen.findByText('Dotori can’t be reached right now.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeOnTheScreen();
});

test('a verified guardian gives consent with the existing PIN', async () => {
  mockGuardian(server, buildGuardianStatus({ hasPhotoConsent: false }));
  server.on('put', '/guardian/consent', buildGuardianStatus());
  await renderVerification();

  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Agree and continue');
  await enterPin();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests('put', '/guardian/consent')).toMatchObject([{ body: { photoConsent: true } }]);
});

test('going back from the PIN step returns to the answered gate', async () => {
  await renderVerification();
  await answerGate();

  await pressButton('Back');

  expect(await screen.findByDisplayValue('1988')).toBeOnTheScreen();
});
