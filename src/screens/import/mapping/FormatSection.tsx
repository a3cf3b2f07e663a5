import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {type Encoding, ENCODINGS} from '../../../domain/import/encodings';
import {
  DATE_ORDERS,
  type DecimalSeparator,
  type ReadOptions,
  SIGN_CONVENTIONS,
} from '../../../domain/import/types';
import type {Translations} from '../../../i18n/en';
import {SettingRow} from '../SettingRow';
import {chooseFormat} from './chooseFormat';
import type {DraftProps} from './types';

const SCRIPTS_BY_ENCODING: Record<
  Encoding,
  keyof Translations['importing']['scripts']
> = {
  'utf-8': 'unicode',
  'utf-16le': 'unicode',
  'utf-16be': 'unicode',
  gb18030: 'simplifiedChinese',
  big5: 'traditionalChinese',
  shift_jis: 'japanese',
  'euc-jp': 'japanese',
  'euc-kr': 'korean',
  'windows-1250': 'centralEuropean',
  'windows-1251': 'cyrillic',
  'windows-1252': 'western',
  'windows-1253': 'greek',
  'windows-1254': 'turkish',
  'windows-1255': 'hebrew',
  'windows-1256': 'arabic',
  'windows-1257': 'baltic',
  'windows-1258': 'vietnamese',
  'windows-874': 'thai',
  'iso-8859-2': 'centralEuropean',
  macintosh: 'western',
};

const DECIMAL_OPTIONS: {value: DecimalSeparator; title: string}[] = [
  {value: '.', title: '1,234.56'},
  {value: ',', title: '1.234,56'},
];

export function FormatSection({
  draft,
  onChange,
  onReopen,
}: DraftProps & {onReopen(options: ReadOptions): void}): ReactElement {
  const {t} = useTranslation();
  const {mapping, statement} = draft;
  const signs = SIGN_CONVENTIONS.filter(
    sign => sign !== 'byDirection' || mapping.columns.direction !== undefined,
  );
  // Under debit and credit columns, the columns themselves carry the sign.
  const hasSign = mapping.columns.amount !== undefined;

  return (
    <>
      <SectionHeader title={t('importing.mapping.format')} />
      <RowCard hasIcons={false}>
        <SettingRow
          title={t('importing.mapping.dateOrder')}
          value={mapping.dateOrder}
          options={DATE_ORDERS.map(value => ({
            value,
            title: t(`importing.formats.${value}`),
          }))}
          onSelect={value => onChange(chooseFormat(draft, 'dateOrder', value))}
        />
        <SettingRow
          title={t('importing.mapping.decimalSeparator')}
          value={mapping.decimalSeparator}
          options={DECIMAL_OPTIONS}
          onSelect={value =>
            onChange(chooseFormat(draft, 'decimalSeparator', value))
          }
        />
        {hasSign && (
          <SettingRow
            title={t('importing.mapping.sign')}
            value={mapping.sign}
            options={signs.map(value => ({
              value,
              title: t(`importing.formats.${value}`),
            }))}
            onSelect={value => onChange(chooseFormat(draft, 'sign', value))}
          />
        )}
        {statement.encoding && (
          <SettingRow
            title={t('importing.mapping.encoding')}
            value={statement.encoding}
            options={ENCODINGS.map(value => ({
              value,
              title: value.toUpperCase(),
              subtitle: t(`importing.scripts.${SCRIPTS_BY_ENCODING[value]}`),
            }))}
            onSelect={encoding => onReopen({encoding})}
          />
        )}
        {statement.sheetNames.length > 1 && (
          <SettingRow
            title={t('importing.mapping.sheet')}
            value={statement.sheetIndex}
            options={statement.sheetNames.map((title, value) => ({
              value,
              title,
            }))}
            onSelect={sheetIndex => onReopen({sheetIndex})}
          />
        )}
      </RowCard>
    </>
  );
}
