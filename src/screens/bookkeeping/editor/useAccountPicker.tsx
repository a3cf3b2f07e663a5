import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {type Option, OptionList} from '../../../components/pickers/OptionList';
import {type PickerRequest} from '../../../components/pickers/usePickers';
import {useOverlays} from '../../../context/OverlayContext';

type AccountRequest = PickerRequest<string | null> & {
  options: Option<string | null>[];
};

/** Like `pickOption`, with a link for adding an account. */
export function useAccountPicker(): (request: AccountRequest) => void {
  const {t} = useTranslation();
  const {showSheet} = useOverlays();
  const navigation = useNavigation();
  return ({title, options, value, onSelect}) =>
    showSheet({
      title,
      renderContent: close => (
        <>
          <OptionList
            options={options}
            value={value}
            onSelect={closeBefore(close, onSelect)}
          />
          <Button
            variant="secondary"
            icon="plus"
            label={t('bookkeeping.editor.addAccount')}
            onPress={closeBefore(close, () =>
              navigation.navigate('AccountEditor'),
            )}
          />
        </>
      ),
    });
}
