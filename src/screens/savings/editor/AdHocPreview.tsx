import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Stat} from '../../../components/Stat';
import {useFormat} from '../../../context/FormatContext';
import type {LocalDate} from '../../../domain/dates';
import type {AdHocMode} from '../../../domain/plans/modes';
import {suggestDailyAmount} from '../../../domain/plans/progress';
import {MODE_TILES} from '../modeTiles';
import type {PlanTerms} from './planFormSchemas';

interface AdHocPreviewProps {
  mode: AdHocMode;
  startDate: LocalDate;
  /** Undefined while the form is invalid. */
  terms: PlanTerms | undefined;
}

/** How a mode without a schedule works, or the daily amount that meets its deadline. */
export function AdHocPreview({
  mode,
  startDate,
  terms,
}: AdHocPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  if (!terms?.target || !terms.deadline) {
    return (
      <Notice
        icon={MODE_TILES[mode].icon}
        message={t(`savings.editor.${mode}Hint`)}
      />
    );
  }
  return (
    <Card>
      <Stat
        isMain
        label={t('savings.editor.dailyPace')}
        value={formatMoney(
          suggestDailyAmount(terms.target, startDate, terms.deadline),
        )}
      />
    </Card>
  );
}
