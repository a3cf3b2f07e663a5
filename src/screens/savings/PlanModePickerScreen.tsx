import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {AD_HOC_MODES, SCHEDULED_MODES} from '../../domain/plans/modes';
import type {ScreenProps} from '../../navigation/types';
import type {PlanMode} from '../../types/records';
import {MODE_TILES} from './modeTiles';

export function PlanModePickerScreen({
  navigation,
}: ScreenProps<'PlanModePicker'>): ReactElement {
  const {t} = useTranslation();
  const renderMode = (mode: PlanMode): ReactElement => (
    <Row
      key={mode}
      hasChevron
      tile={MODE_TILES[mode]}
      title={t(`savings.modes.${mode}.title`)}
      subtitle={t(`savings.modes.${mode}.summary`)}
      onPress={() => navigation.navigate('PlanEditor', {mode})}
    />
  );
  return (
    <Screen header={<StackHeader title={t('savings.modePicker.title')} />}>
      <SectionHeader title={t('savings.modePicker.scheduled')} />
      <RowCard>{SCHEDULED_MODES.map(renderMode)}</RowCard>
      <SectionHeader title={t('savings.modePicker.adHoc')} />
      <RowCard>{AD_HOC_MODES.map(renderMode)}</RowCard>
    </Screen>
  );
}
