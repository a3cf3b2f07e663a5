import type {PropsWithChildren, ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {layout} from '../../theme/layout';

export function TitledCard({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <Card style={layout.stack}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
