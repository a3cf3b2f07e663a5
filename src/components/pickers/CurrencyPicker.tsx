import {sortBy} from 'lodash-es';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {CURRENCY_CODES, CURRENCY_SYMBOLS} from '../../domain/currencies';
import {foldText} from '../../domain/text';
import {layout} from '../../theme/layout';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import type {CurrencyCode} from '../../types/records';
import {RowCard} from '../Card';
import {ChoiceRow} from '../ChoiceRow';
import {SearchField} from '../SearchField';
import {Text} from '../Text';

interface CurrencyPickerProps {
  value: CurrencyCode;
  onSelect(currency: CurrencyCode): void;
}

/** A search field above a list that scrolls by itself. */
export function CurrencyPicker({
  value,
  onSelect,
}: CurrencyPickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [orderedCodes] = useState(() =>
    sortBy(CURRENCY_CODES, code => code !== value),
  );
  const codes = orderedCodes.filter(code =>
    foldText(
      `${code} ${t(`currencies.${code}`)} ${CURRENCY_SYMBOLS[code]}`,
    ).includes(foldText(query.trim())),
  );
  return (
    <View style={[layout.shrink, layout.stack]}>
      <SearchField
        label={t('onboarding.searchCurrency')}
        value={query}
        onChange={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {codes.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('common.noMatches')}
          </Text>
        )}
        <RowCard role="radiogroup">
          {codes.map(code => (
            <ChoiceRow
              key={code}
              title={t(`currencies.${code}`)}
              subtitle={code}
              isSelected={code === value}
              onPress={() => onSelect(code)}
              leading={
                <View aria-hidden style={[layout.centered, styles.symbol]}>
                  <Text
                    shrinksToFit
                    allowFontScaling={false}
                    variant="bodyStrong"
                    color="accentText">
                    {CURRENCY_SYMBOLS[code]}
                  </Text>
                </View>
              }
            />
          ))}
        </RowCard>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  symbol: {
    width: 40,
    height: 40,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
