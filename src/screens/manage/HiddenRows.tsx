import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import type {IconTileProps} from '../../components/Icon';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';

interface HiddenRowsProps<T> {
  records: T[];
  getName(record: NoInfer<T>): string;
  getTile(record: NoInfer<T>): IconTileProps;
  onUnhide(record: T): void;
}

export function HiddenRows<T extends {id: string}>({
  records,
  getName,
  getTile,
  onUnhide,
}: HiddenRowsProps<T>): ReactElement | null {
  const {t} = useTranslation();
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('manage.hidden')} />
      <RowCard>
        {records.map(record => (
          <Row
            key={record.id}
            isSingleLine
            tile={{...getTile(record), color: 'grey'}}
            title={getName(record)}
            titleColor="textSecondary"
            trailing={
              <Button
                variant="secondary"
                size="compact"
                label={t('manage.unhide')}
                accessibilityLabel={t('manage.unhideNamed', {
                  name: getName(record),
                })}
                onPress={() => onUnhide(record)}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}
