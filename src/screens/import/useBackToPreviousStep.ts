import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';

// The Back buttons, and iOS's swipe.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While enabled, Back calls `onBack`. Anything else that closes the screen, such as a reminder, asks first. */
export function useBackToPreviousStep(
  isEnabled: boolean,
  onBack: () => void,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(isEnabled, async ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else if (await confirmDiscard()) {
      navigation.dispatch(action);
    }
  });
}
