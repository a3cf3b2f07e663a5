import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';

const SECTIONS = [
  {
    route: 'Ledgers',
    key: 'ledgers',
    tile: {icon: 'notebook-outline', color: 'blue'},
  },
  {
    route: 'Categories',
    key: 'categories',
    tile: {icon: 'shape-outline', color: 'orange'},
  },
  {route: 'Budgets', key: 'budgets', tile: {icon: 'gauge', color: 'green'}},
  {
    route: 'Labels',
    key: 'labels',
    tile: {icon: 'tag-outline', color: 'purple'},
  },
  {route: 'AutoRules', key: 'rules', tile: {icon: 'autorenew', color: 'teal'}},
] as const;

export function ManageScreen({
  navigation,
}: ScreenProps<'Manage'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={t('manage.title')} />}>
      <RowCard>
        {SECTIONS.map(({route, key, tile}) => (
          <Row
            key={route}
            hasChevron
            tile={tile}
            title={t(`manage.${key}.title`)}
            subtitle={t(`manage.${key}.detail`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
