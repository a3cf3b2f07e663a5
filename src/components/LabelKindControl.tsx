import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {zLabelKind} from '../types/api/zod.gen';
import type {LabelKind} from '../types/records';
import {SegmentedControl} from './SegmentedControl';

interface LabelKindControlProps {
  value: LabelKind;
  onChange(kind: LabelKind): void;
  isDense?: boolean;
}

export function LabelKindControl(props: LabelKindControlProps): ReactElement {
  const {t} = useTranslation();
  const segments = zLabelKind.options.map(kind => ({
    value: kind,
    label: t(`common.labelKinds.${kind}`),
  }));
  return <SegmentedControl {...props} segments={segments} />;
}
