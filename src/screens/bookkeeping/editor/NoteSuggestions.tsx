import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/Card';
import {getEntryTile} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {suggestEntries} from '../../../domain/bookkeeping/noteSuggestions';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {selectNotedEntries} from '../../../store/entries/entryEditorSelectors';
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
  const entries = useAppSelector(state => selectNotedEntries(state, type));
  return (
    <>
      {entries.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('bookkeeping.editor.suggestionHint')}
        </Text>
      )}
      <RowCard>
        {suggestEntries(entries, note).map(entry => (
          <Row
            key={entry.id}
            isSingleLine
            title={entry.note}
            subtitle={
              entry.categoryId ? getCategoryName(entry.categoryId) : undefined
            }
            tile={getEntryTile(
              entry,
              categoriesById.get(entry.categoryId ?? ''),
            )}
            onPress={() => onSelect(entry.note)}
          />
        ))}
      </RowCard>
    </>
  );
}
