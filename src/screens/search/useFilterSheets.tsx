import {omit} from 'lodash-es';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {closeBefore} from '../../components/overlays/closeBefore';
import {type Option, OptionList} from '../../components/pickers/OptionList';
import {useRecordOptions} from '../../components/pickers/useRecordOptions';
import {useOverlays} from '../../context/OverlayContext';
import {listEntryLabels} from '../../domain/bookkeeping/entryDraft';
import type {EntryFilter} from '../../domain/search/entryFilter';
import {useAppSelector} from '../../store/hooks';
import {selectLabelsById} from '../../store/records/catalogSelectors';
import {zCategoryType, zEntrySource, zEntryType} from '../../types/api/zod.gen';
import {LabelPicker} from '../bookkeeping/LabelPicker';
import {AmountRangeForm} from './AmountRangeForm';
import {DateRangeForm} from './DateRangeForm';
import {FILTER_FIELDS, type FilterName} from './useFilterTexts';

type ApplyFields = (fields: EntryFilter) => void;

/** Returns a function that opens the sheet of one filter. */
export function useFilterSheets(
  filter: EntryFilter,
  onChange: (filter: EntryFilter) => void,
): (name: FilterName) => void {
  const {t} = useTranslation();
  const {showSheet} = useOverlays();
  const {listLedgerOptions, listCategoryOptions, listAccountOptions} =
    useRecordOptions();
  const labelsById = useAppSelector(selectLabelsById);

  const renderOptions = <Field extends keyof EntryFilter>(
    field: Field,
    options: Option<EntryFilter[Field]>[],
    apply: ApplyFields,
  ): ReactNode => (
    <OptionList<EntryFilter[Field] | undefined>
      options={[
        {
          value: undefined,
          title: t('bookkeeping.search.any'),
          tile: options[0]?.tile && {icon: 'all-inclusive', color: 'grey'},
        },
        ...options,
      ]}
      value={filter[field]}
      onSelect={value => apply({[field]: value})}
    />
  );

  const renderClearButton = (name: FilterName, apply: ApplyFields): ReactNode =>
    FILTER_FIELDS[name].some(field => filter[field]) && (
      <Button
        variant="secondary"
        label={t('common.actions.clear')}
        onPress={() => apply({})}
      />
    );

  // Both types have categories of the same name, such as Gifts and Other.
  const listAllCategoryOptions = (): Option<string>[] =>
    zCategoryType.options.flatMap(type =>
      listCategoryOptions(type).map(option => ({
        ...option,
        subtitle: option.subtitle ?? t(`common.entryTypes.${type}`),
      })),
    );

  const renderContent = (name: FilterName, apply: ApplyFields): ReactNode => {
    switch (name) {
      case 'type':
        return renderOptions(
          'type',
          zEntryType.options.map(value => ({
            value,
            title: t(`common.entryTypes.${value}`),
          })),
          apply,
        );
      case 'source':
        return renderOptions(
          'source',
          zEntrySource.options.map(value => ({
            value,
            title: t(`bookkeeping.search.sources.${value}`),
          })),
          apply,
        );
      case 'category':
        return renderOptions(
          'categoryId',
          filter.type === 'expense' || filter.type === 'income'
            ? listCategoryOptions(filter.type)
            : listAllCategoryOptions(),
          apply,
        );
      case 'ledger':
        return renderOptions('ledgerId', listLedgerOptions(), apply);
      case 'account':
        return renderOptions('accountId', listAccountOptions(), apply);
      case 'label': {
        const selectedLabels = listEntryLabels(
          filter.labelId ? [filter.labelId] : [],
          labelsById,
        );
        return (
          <>
            <LabelPicker
              selectedLabels={selectedLabels}
              onToggle={label =>
                apply(selectedLabels.includes(label) ? {} : {labelId: label.id})
              }
            />
            {renderClearButton(name, apply)}
          </>
        );
      }
      case 'dates':
        return (
          <>
            <DateRangeForm range={filter} onSubmit={apply} />
            {renderClearButton(name, apply)}
          </>
        );
      case 'amount':
        return (
          <>
            <AmountRangeForm range={filter} onSubmit={apply} />
            {renderClearButton(name, apply)}
          </>
        );
    }
  };

  return name =>
    showSheet({
      title: t(`bookkeeping.search.filters.${name}`),
      renderContent: close =>
        renderContent(
          name,
          closeBefore(close, fields =>
            onChange({...omit(filter, FILTER_FIELDS[name]), ...fields}),
          ),
        ),
    });
}
