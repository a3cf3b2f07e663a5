import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {Button} from '../../../components/Button';
import {JarIllustration} from '../../../components/JarIllustration';
import {Text} from '../../../components/Text';
import type {PlanProgress} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {Confetti} from './Confetti';

interface CelebrationProps {
  progress: PlanProgress;
  onArchive(): void;
  onUndo(): void;
  onClose(): void;
}

export function Celebration({
  progress: {plan, savedAmount, deposits},
  onArchive,
  onUndo,
  onClose,
}: CelebrationProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Confetti>
        <JarIllustration size={128} icon="check-bold" />
      </Confetti>
      <View style={layout.tightStack}>
        <Text role="heading" variant="heading" align="center">
          {t('savings.celebration.heading')}
        </Text>
        <AmountText variant="display" align="center" amount={savedAmount} />
        <Text color="textSecondary" align="center">
          {t('savings.celebration.message', {
            name: plan.name,
            count: deposits.length,
          })}
        </Text>
      </View>
      <Button
        icon="archive-outline"
        label={t('savings.menu.archive')}
        onPress={onArchive}
      />
      <View style={layout.row}>
        <Button
          variant="text"
          label={t('common.actions.undo')}
          onPress={onUndo}
          style={layout.fill}
        />
        <Button
          variant="text"
          label={t('savings.celebration.later')}
          onPress={onClose}
          style={layout.fill}
        />
      </View>
    </>
  );
}
