import {uniq} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {usePickers} from '../../components/pickers/usePickers';
import {useRecordOptions} from '../../components/pickers/useRecordOptions';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOverlays} from '../../context/OverlayContext';
import {useRecordNames} from '../../hooks/useRecordNames';
import {useUndoToast} from '../../hooks/useUndoToast';
import {
  type BulkChange,
  getEntries,
  moveEntries,
  recategorizeEntries,
} from '../../store/entries/entryThunks';
import {useAppDispatch} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {type ColorName, SPACING} from '../../theme/tokens';
import {useEntryActions} from '../bookkeeping/useEntryActions';

interface SelectionActionsProps {
  entryIds: ReadonlySet<string>;
  /** Called after the entries were changed. */
  onDone(): void;
}

export function SelectionActions({
  entryIds,
  onDone,
}: SelectionActionsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showDialog} = useOverlays();
  const {pickOption} = usePickers();
  const {listCategoryOptions, listLedgerOptions} = useRecordOptions();
  const {getCategoryName, getLedgerName} = useRecordNames();
  const {deleteWithUndo} = useEntryActions();
  const showUndoToast = useUndoToast();

  const reportMove = (change: BulkChange, name: string): void => {
    showUndoToast(
      t('bookkeeping.selection.moved', {count: change.changedCount, name}),
      change.undoBatch,
    );
    onDone();
  };

  const pickCategory = (): void => {
    const [type, otherType] = uniq(
      dispatch(getEntries([...entryIds])).map(entry => entry.type),
    ).filter(entryType => entryType !== 'transfer');
    if (!type || otherType) {
      showDialog({
        title: t('bookkeeping.selection.oneTypeTitle'),
        message: t('bookkeeping.selection.oneTypeMessage'),
        confirmLabel: t('common.actions.ok'),
        cancelLabel: null,
      });
      return;
    }
    pickOption({
      title: t('bookkeeping.selection.chooseCategory'),
      options: listCategoryOptions(type),
      value: '',
      onSelect: id =>
        reportMove(
          dispatch(recategorizeEntries([...entryIds], id)),
          getCategoryName(id),
        ),
    });
  };

  const pickLedger = (): void =>
    pickOption({
      title: t('bookkeeping.selection.chooseLedger'),
      options: listLedgerOptions(),
      value: '',
      onSelect: id =>
        reportMove(dispatch(moveEntries([...entryIds], id)), getLedgerName(id)),
    });

  const deleteSelection = (): void => {
    deleteWithUndo([...entryIds]);
    onDone();
  };

  const renderAction = (
    label: string,
    icon: IconName,
    color: ColorName,
    onPress: () => void,
  ): ReactElement => (
    <Touchable
      disabled={entryIds.size === 0}
      onPress={onPress}
      style={[layout.fill, styles.action]}>
      <View style={layout.centered}>
        <Icon name={icon} color={color} />
      </View>
      <Text
        shrinksToFit
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <Card style={styles.bar}>
      {renderAction(
        t('bookkeeping.selection.recategorize'),
        'shape-outline',
        'accentText',
        pickCategory,
      )}
      {renderAction(
        t('bookkeeping.selection.move'),
        'book-arrow-right-outline',
        'accentText',
        pickLedger,
      )}
      {renderAction(
        t('common.actions.delete'),
        'trash-can-outline',
        'error',
        deleteSelection,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', padding: 0},
  action: {gap: 2, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm},
});
