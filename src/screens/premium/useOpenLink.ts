import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useOverlays} from '../../context/OverlayContext';

export function useOpenLink(): (url: string) => Promise<void> {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  return async url => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({message: t('premium.linkFailed'), isError: true});
    }
  };
}
