import { screen, userEvent } from '@testing-library/react-native';

import { MockApiFailure, type MockApi } from './api';
import { buildGuardianStatus } from './records/guardian';

export const GUARDIAN_PIN = '2580';

/** Answers as for a verified guardian whose PIN is `GUARDIAN_PIN`. */
export function mockGuardian(server: MockApi, status = buildGuardianStatus()): void {
  server.on('get', '/guardian', status);
  server.on('post', '/guardian/lock', undefined);
  server.on('post', '/guardian/code', { resendAfterSeconds: 60 });
  server.on('post', '/guardian/unlock', ({ body }) => {
    if (body.pin !== undefined && body.pin !== GUARDIAN_PIN) throw new MockApiFailure('wrong_pin', 403);
    return status;
  });
}

export async function enterDigits(label: string, digits: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), digits);
}

export function enterPin(pin = GUARDIAN_PIN): Promise<void> {
  return enterDigits('Guardian PIN', pin);
}

export async function chooseNewPin(pin: string): Promise<void> {
  await enterDigits('New PIN', pin);
  await enterDigits('Repeat the new PIN', pin);
}
