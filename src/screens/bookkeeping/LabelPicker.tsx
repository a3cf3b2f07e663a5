import {sortBy} from 'lodash-es';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SearchField} from '../../components/SearchField';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {foldSearchText, foldSearchTexts} from '../../domain/search/searchText';
import {MAX_NAME_LENGTH, sanitizeText} from '../../domain/text';
import {useAppSelector} from '../../store/hooks';
import {selectLabels} from '../../store/records/catalogSelectors';
import {layout} from '../../theme/layout';
import {zLabelKind} from '../../types/api/zod.gen';
import type {Label, LabelKind} from '../../types/records';

// An import can create hundreds of merchants; typing finds the rest.
const MAX_CHIP_COUNT = 10;

interface LabelPickerProps {
  selectedLabels: readonly Label[];
  onToggle(label: Label): void;
  /** Offers to create a label from the typed name. */
  onCreate?(kind: LabelKind, name: string): void;
}

export function LabelPicker({
  selectedLabels,
  onToggle,
  onCreate,
}: LabelPickerProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const visibleLabels = useAppSelector(selectLabels);
  const candidates = useMemo(() => {
    const labels = [
      ...selectedLabels.filter(label => label.deleted),
      ...visibleLabels,
    ];
    const foldedNames = foldSearchTexts(labels.map(label => label.name));
    return labels.map((label, index) => ({
      label,
      foldedName: foldedNames[index] ?? '',
      isSelected: selectedLabels.includes(label),
    }));
  }, [selectedLabels, visibleLabels]);
  const name = sanitizeText(query, MAX_NAME_LENGTH);
  const foldedQuery = foldSearchText(name);

  const renderKind = (kind: LabelKind): ReactElement => {
    const kindName = t(`common.labelKinds.${kind}`);
    const matches = candidates.filter(
      ({label, foldedName}) =>
        label.kind === kind && foldedName.includes(foldedQuery),
    );
    const canCreate =
      onCreate &&
      name !== '' &&
      matches.every(({foldedName}) => foldedName !== foldedQuery);
    const omittedCount = matches.length - MAX_CHIP_COUNT;
    const shownMatches =
      omittedCount > 0
        ? sortBy(
            matches,
            ({isSelected, foldedName}) =>
              !isSelected && foldedName !== foldedQuery,
          ).slice(0, MAX_CHIP_COUNT)
        : matches;
    return (
      <View key={kind} style={layout.tightStack}>
        <SectionHeader title={kindName}>
          <Text variant="caption" color="textSecondary" style={layout.shrink}>
            {omittedCount > 0 &&
              t('bookkeeping.labels.omitted', {count: omittedCount})}
            {matches.length === 0 && !canCreate && t('common.none')}
          </Text>
        </SectionHeader>
        <View style={layout.wrappingRow}>
          {shownMatches.map(({label, isSelected}) => (
            <Chip
              key={label.id}
              label={label.name}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => {
                onToggle(label);
                setQuery('');
              }}
            />
          ))}
          {canCreate && (
            <Chip
              icon="plus"
              fill="primaryContainer"
              label={t('bookkeeping.labels.create', {name})}
              accessibilityLabel={`${kindName}, ${t('bookkeeping.labels.create', {name})}`}
              onPress={() => {
                onCreate(kind, name);
                setQuery('');
              }}
            />
          )}
        </View>
      </View>
    );
  };

  return (
    <>
      <SearchField
        label={t(
          onCreate
            ? 'bookkeeping.labels.findOrCreate'
            : 'bookkeeping.labels.find',
        )}
        value={query}
        onChange={setQuery}
      />
      {zLabelKind.options.map(renderKind)}
    </>
  );
}
