import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {zCategoryType} from '../types/api/zod.gen';
import {SegmentedControl} from './SegmentedControl';
import type {CategoryType} from '../types/records';

interface CategoryTypeControlProps {
  value: CategoryType;
  onChange(type: CategoryType): void;
}

export function CategoryTypeControl({
  value,
  onChange,
}: CategoryTypeControlProps): ReactElement {
  const {t} = useTranslation();
  const segments = zCategoryType.options.map(type => ({
    value: type,
    label: t(`common.entryTypes.${type}`),
  }));
  return (
    <SegmentedControl segments={segments} value={value} onChange={onChange} />
  );
}
