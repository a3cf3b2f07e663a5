import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/Card';
import {getRecordTile, TRANSFER_TILE} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {suggestNotes} from '../../../domain/bookkeeping/noteSuggestions';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {selectNoteUsages} from '../../../store/entries/entryEditorSelectors';
import {useAppSelector} from '../../../store/hooks';
import {selectCategoriesById} from '../../../store/records/catalogSelectors';
import type {EntryType} from '../../../types/records';

interface NoteSuggestionsProps {
  type: EntryType;
  note: string;
  onSelect(note: string): void;
}

export function NoteSuggestions({
  type,
  note,
  onSelect,
}: NoteSuggestionsProps): ReactElement {
  const {t} = useTranslation();
  const {getCategoryName} = useRecordNames();
  const categoriesById = useAppSelector(selectCategoriesById);
  const usages = useAppSelector(state => selectNoteUsages(state, type));
  return (
    <>
      {usages.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('bookkeeping.editor.suggestionHint')}
        </Text>
      )}
      <RowCard>
        {suggestNotes(usages, note).map(usage => (
          <Row
            key={usage.foldedNote}
            isSingleLine
            title={usage.note}
            value={
              usage.categoryId ? getCategoryName(usage.categoryId) : undefined
            }
            tile={
              usage.categoryId
                ? getRecordTile(categoriesById.get(usage.categoryId))
                : TRANSFER_TILE
            }
            onPress={() => onSelect(usage.note)}
          />
        ))}
      </RowCard>
    </>
  );
}
