import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import type {SearchResult} from '../../domain/search/searchResult';
import {useBackHandler} from '../../hooks/useBackHandler';

interface SelectionHeaderProps {
  result: SearchResult;
  /** False while older months are still being searched. */
  isComplete: boolean;
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
  onCancel(): void;
}

export function SelectionHeader({
  result,
  isComplete,
  selectedIds,
  onChange,
  onCancel,
}: SelectionHeaderProps): ReactElement {
  const {t} = useTranslation();
  useBackHandler(onCancel);
  const isAllSelected = selectedIds.size >= result.entryCount;
  const listResultIds = (): string[] =>
    result.groups.flatMap(group => group.entries.map(entry => entry.id));
  return (
    <StackHeader
      leaveAction="close"
      title={t('bookkeeping.selection.count', {count: selectedIds.size})}
      onLeave={onCancel}>
      <Button
        variant="text"
        size="compact"
        label={t(
          isAllSelected
            ? 'bookkeeping.selection.selectNone'
            : 'bookkeeping.selection.selectAll',
        )}
        isDisabled={!isComplete}
        onPress={() => onChange(new Set(isAllSelected ? [] : listResultIds()))}
      />
    </StackHeader>
  );
}
