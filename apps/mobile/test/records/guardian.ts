import type { Schemas } from '@dotori/api-types';

const TIMESTAMP = '2027-01-08T12:00:00Z';

/** Defaults to a verified guardian who allows photos. */
export function buildGuardianStatus(fields: Partial<Schemas['GuardianStatus']> = {}): Schemas['GuardianStatus'] {
  return {
    isVerified: true,
    hasPhotoConsent: true,
    verifiedAt: TIMESTAMP,
    revokedAt: null,
    unlockedUntil: null,
    ...fields,
  };
}

export const UNVERIFIED_STATUS = buildGuardianStatus({ isVerified: false, hasPhotoConsent: false, verifiedAt: null });

export function buildPhoto(fields: Partial<Schemas['Photo']> = {}): Schemas['Photo'] {
  return {
    id: 'photo-mina',
    subject: 'child',
    childId: 'child-mina',
    storageKey: 'mina.jpg',
    faceCount: 1,
    createdAt: TIMESTAMP,
    ...fields,
  };
}
