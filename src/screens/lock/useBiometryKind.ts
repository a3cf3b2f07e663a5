import {useCallback, useState} from 'react';
import type {IconName} from '../../components/Icon';
import {useServices} from '../../context/ServicesContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import type {BiometryKind} from '../../services/types';

export const BIOMETRY_ICONS: Record<BiometryKind, IconName> = {
  face: 'face-recognition',
  fingerprint: 'fingerprint',
};

/** Null until the phone has answered, and when nothing is enrolled. */
export function useBiometryKind(): BiometryKind | null {
  const {biometrics} = useServices();
  const [kind, setKind] = useState<BiometryKind | null>(null);
  useForegroundEffect(
    useCallback(
      () => biometrics.getKind().then(setKind, () => setKind(null)),
      [biometrics],
    ),
  );
  return kind;
}
