import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryRow} from '../../components/EntryRow';
import {
  getAccessibilityActionProps,
  type SwipeAction,
  SwipeRow,
} from '../../components/SwipeRow';
import type {Entry} from '../../types/records';
import {useEntryActions} from './useEntryActions';

interface SwipeableEntryRowProps {
  entry: Entry;
  showsDate?: boolean;
  showsLedger?: boolean;
  onLongPress?(entryId: string): void;
}

/** A tap opens the editor, and a swipe offers Duplicate and Delete. */
export const SwipeableEntryRow = memo(function ({
  entry,
  onLongPress,
  ...rowProps
}: SwipeableEntryRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {duplicateWithUndo, deleteWithUndo} = useEntryActions();
  const actions: SwipeAction[] = [
    {
      label: t('bookkeeping.duplicate'),
      icon: 'content-copy',
      fill: 'primary',
      onPress: () => duplicateWithUndo(entry),
    },
    {
      label: t('common.actions.delete'),
      icon: 'trash-can-outline',
      fill: 'dangerFill',
      onPress: () => deleteWithUndo([entry.id]),
    },
  ];
  return (
    <SwipeRow recordId={entry.id} actions={actions}>
      <EntryRow
        entry={entry}
        {...rowProps}
        onPress={() => navigation.navigate('EntryEditor', {entryId: entry.id})}
        onLongPress={onLongPress && (() => onLongPress(entry.id))}
        {...getAccessibilityActionProps(actions)}
      />
    </SwipeRow>
  );
});
