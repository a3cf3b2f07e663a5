import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';

interface RefusalStepProps {
  screenTitle: string;
  title: string;
  message: string;
  onChooseFile(): void;
}

export function RefusalStep({
  screenTitle,
  title,
  message,
  onChooseFile,
}: RefusalStepProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      header={<StackHeader title={screenTitle} />}
      footer={
        <Button
          label={t('importing.start.chooseAnother')}
          onPress={onChooseFile}
        />
      }>
      <EmptyState icon="file-alert-outline" title={title} message={message} />
    </Screen>
  );
}
