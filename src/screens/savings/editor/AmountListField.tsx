import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/form/FieldFrame';
import type {FieldProps} from '../../../components/form/useForm';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {useOverlays} from '../../../context/OverlayContext';
import type {Amount} from '../../../domain/money';
import {MAX_SLOT_COUNT} from '../../../domain/plans/schedule';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {SeriesForm} from './SeriesForm';
import {useAmountListEditor} from './useAmountListEditor';

/** Extends or fills the list of a flexible plan. The preview shows it and edits single days. */
export function AmountListField({
  value: amounts,
  error,
  submissionCount,
  onChange,
}: FieldProps<Amount[]>): ReactElement {
  const {t} = useTranslation();
  const {showSheet} = useOverlays();
  const editAmount = useAmountListEditor(amounts, onChange);
  const showSeriesForm = (): void =>
    showSheet({
      title: t('savings.editor.fill'),
      renderContent: close => (
        <SeriesForm
          replacesAmounts={amounts.length > 0}
          onSubmit={closeBefore(close, onChange)}
        />
      ),
    });
  return (
    <FieldFrame
      label={t('savings.editor.amounts')}
      hint={amounts.length > 0 ? t('savings.editor.amountsHint') : undefined}
      error={error}
      submissionCount={submissionCount}>
      <View style={[layout.wrappingRow, styles.buttons]}>
        <Button
          size="compact"
          variant="secondary"
          icon="auto-fix"
          label={t('savings.editor.fill')}
          onPress={showSeriesForm}
          style={styles.button}
        />
        <Button
          size="compact"
          variant="secondary"
          icon="plus"
          label={t('savings.editor.addAmount')}
          isDisabled={amounts.length >= MAX_SLOT_COUNT}
          onPress={() => editAmount(amounts.length)}
          style={styles.button}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: {flex: 1, paddingVertical: SPACING.md},
  button: {flexGrow: 1},
});
