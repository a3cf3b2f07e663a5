import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {StackHeader} from '../Header';
import {Screen} from '../Screen';

interface EditorScreenProps {
  title: string;
  headerAction?: ReactNode;
  onSave(): void;
}

/** A form's screen, with Close in the header and Save in the footer. */
export function EditorScreen({
  title,
  headerAction,
  onSave,
  children,
}: PropsWithChildren<EditorScreenProps>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <StackHeader leaveAction="close" title={title}>
          {headerAction}
        </StackHeader>
      }
      footer={<Button label={t('common.actions.save')} onPress={onSave} />}>
      {children}
    </Screen>
  );
}
