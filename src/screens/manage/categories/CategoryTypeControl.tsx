import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {CategoryType} from '../../../types/records';

const CATEGORY_TYPES: CategoryType[] = ['expense', 'income'];

interface CategoryTypeControlProps {
  value: CategoryType;
  onChange(type: CategoryType): void;
}

export function CategoryTypeControl({
  value,
  onChange,
}: CategoryTypeControlProps): ReactElement {
  const {t} = useTranslation();
  const segments = CATEGORY_TYPES.map(type => ({
    value: type,
    label: t(`common.entryTypes.${type}`),
  }));
  return (
    <SegmentedControl segments={segments} value={value} onChange={onChange} />
  );
}
