import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/ChoiceRow';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {selectAutoRecordingStatus} from '../../../store/autoRules/autoRuleSelectors';
import {setAutoRecordingEnabled} from '../../../store/autoRules/autoRuleThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

export function AutoRecordingSwitch(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runIfAllowed = usePremiumGate();
  const status = useAppSelector(selectAutoRecordingStatus);
  return (
    <SwitchRow
      tile={{icon: 'autorenew', color: 'teal'}}
      title={t('manage.rules.switch')}
      subtitle={t('manage.rules.switchDetail')}
      isOn={status === 'running'}
      onChange={isOn =>
        runIfAllowed({feature: 'autoRules'}, () =>
          dispatch(setAutoRecordingEnabled(isOn)),
        )
      }
    />
  );
}
