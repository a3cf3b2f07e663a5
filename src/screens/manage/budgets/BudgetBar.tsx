import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/ProgressBar';
import type {BudgetLevel, BudgetUsage} from '../../../domain/budgets';
import {getRatio} from '../../../domain/money';
import type {ColorName} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';

export const LEVEL_COLORS: Record<
  BudgetLevel,
  {bar: ColorName; text: ColorName}
> = {
  normal: {bar: 'primary', text: 'text'},
  warning: {bar: 'warning', text: 'warningText'},
  exceeded: {bar: 'error', text: 'error'},
};

interface BudgetBarProps {
  name: string;
  usage: BudgetUsage;
  markerRatio?: number;
}

export function BudgetBar({
  name,
  usage,
  markerRatio,
}: BudgetBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ProgressBar
      label={t(`manage.budgets.levels.${usage.level}`, {name})}
      ratio={getRatio(usage.spent, usage.budget)}
      color={colors[LEVEL_COLORS[usage.level].bar]}
      markerRatio={markerRatio}
    />
  );
}
