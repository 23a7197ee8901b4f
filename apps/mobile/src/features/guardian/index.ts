export { ChangePinScreen } from './ChangePinScreen';
export { useGuardianLock } from './GuardianContext';
export { GuardianProvider } from './GuardianProvider';
export { GuardianVerificationScreen } from './GuardianVerificationScreen';
export { PinGate } from './PinGate';
export { useGuardian, useSetPhotoConsent, useEnsureSessionLock } from './queries';
export { useGuardianAction } from './useGuardianAction';
