import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import {useEffect, useRef} from 'react';
import {useOverlays} from '../../context/OverlayContext';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {type Form, type FormOptions, useForm} from './useForm';

export interface ScreenForm<Values> extends Form<Values> {
  /** Goes back without asking, as after deleting the edited record. */
  leave(): void;
}

/** A form that fills a screen, and asks before unsaved changes are discarded. */
export function useScreenForm<Values extends FormikValues, Output>(
  options: FormOptions<Values, Output>,
): ScreenForm<Values> {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const {holdBackgroundToasts} = useOverlays();
  const form = useForm(options);
  const isLeavingRef = useRef(false);

  // A toast would cover the keypad, or close the keyboard.
  useEffect(holdBackgroundToasts, [holdBackgroundToasts]);

  usePreventRemove(form.formik.dirty, async ({data}) => {
    const canLeave =
      isLeavingRef.current || form.isSubmitted() || (await confirmDiscard());
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    ...form,
    leave: () => {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
