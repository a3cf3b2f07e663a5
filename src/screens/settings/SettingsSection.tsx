import type {PropsWithChildren, ReactElement} from 'react';
import {RowCard} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>{children}</RowCard>
    </>
  );
}
