import type {Biometrics, BiometryKind} from '../../src/services/types';

export interface FakeBiometrics extends Biometrics {
  /** Null, the default, means that no biometry is enrolled. */
  kind: BiometryKind | null;
  isRecognised: boolean;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    kind: null,
    isRecognised: true,
    promptCount: 0,
    getKind: async () => biometrics.kind,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.kind !== null && biometrics.isRecognised;
    },
  };
  return biometrics;
}
