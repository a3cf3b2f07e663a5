import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/OverlayContext';
import {type Form, type FormOptions, useForm} from './useForm';

export interface ScreenForm<Values> extends Form<Values> {
  /** Goes back without asking, as after deleting the edited record. */
  leave(): void;
}

/** A form that fills a screen, and asks before unsaved changes are discarded. */
export function useScreenForm<Values extends FormikValues, Output>(
  options: FormOptions<Values, Output>,
): ScreenForm<Values> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showDialog} = useOverlays();
  const form = useForm(options);
  const isLeavingRef = useRef(false);

  usePreventRemove(form.formik.dirty, async ({data}) => {
    const canLeave =
      isLeavingRef.current ||
      form.isSubmitted() ||
      (await showDialog({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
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
