import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {SPACING} from '../../theme/tokens';
import type {CancellableTask, TaskProgress} from './useCancellableTask';

interface ProgressStepProps {
  title: string;
  progress: TaskProgress;
  task: CancellableTask;
}

export function ProgressStep({
  title,
  progress,
  task,
}: ProgressStepProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`importing.progress.${progress.name}`);
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          isDisabled={!task.isCancellable}
          onPress={task.cancel}
        />
      }>
      <EmptyState
        icon="timer-sand"
        title={label}
        message={t(
          `importing.progress.${task.isCancellable ? 'cancelHint' : 'finishing'}`,
        )}>
        <View style={styles.bar}>
          <ProgressBar ratio={progress.fraction} label={label} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {alignSelf: 'stretch', marginTop: SPACING.xl},
});
