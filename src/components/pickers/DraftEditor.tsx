import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';

interface DraftEditorProps<Value> {
  initialValue: Value;
  renderEditor(value: Value, onChange: (value: Value) => void): ReactNode;
  onDone(value: Value): void;
}

/** Holds a value of several parts in a sheet until the user presses Done. */
export function DraftEditor<Value>({
  initialValue,
  renderEditor,
  onDone,
}: DraftEditorProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      {renderEditor(value, setValue)}
      <Button label={t('common.actions.done')} onPress={() => onDone(value)} />
    </>
  );
}
