import { type Account, readData } from './account.ts';

export const GUARDIAN_PIN = '2580';

/** Passes the parental gate with `GUARDIAN_PIN`, which also unlocks the account's session. */
export async function verifyGuardian({ client }: Account, { photoConsent = true } = {}): Promise<void> {
  const { id, multiplicand, multiplier } = await readData(client.POST('/guardian/challenge'));
  await readData(
    client.POST('/guardian/verify', {
      body: { challengeId: id, answer: multiplicand * multiplier, birthYear: 1988, pin: GUARDIAN_PIN, photoConsent },
    }),
  );
}
