import {sortBy, union} from 'lodash-es';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SearchField} from '../../components/SearchField';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {
  createExactPattern,
  createSubstringPattern,
} from '../../domain/search/textPattern';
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
  // An entry keeps a label after that was hidden.
  const labels = union(visibleLabels, selectedLabels);
  const name = sanitizeText(query, MAX_NAME_LENGTH);
  const substringPattern = createSubstringPattern(name);
  const exactPattern = createExactPattern(name);
  const isSelected = (label: Label): boolean => selectedLabels.includes(label);
  const hasTypedName = (label: Label): boolean => exactPattern.test(label.name);

  const renderKind = (kind: LabelKind): ReactElement => {
    const kindName = t(`common.labelKinds.${kind}`);
    const matches = labels.filter(
      label => label.kind === kind && substringPattern.test(label.name),
    );
    const canCreate = onCreate && name !== '' && !matches.some(hasTypedName);
    const omittedCount = matches.length - MAX_CHIP_COUNT;
    const shownLabels =
      omittedCount > 0
        ? sortBy(
            matches,
            label => !isSelected(label) && !hasTypedName(label),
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
          {shownLabels.map(label => (
            <Chip
              key={label.id}
              label={label.name}
              icon={isSelected(label) ? 'check' : undefined}
              isSelected={isSelected(label)}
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
