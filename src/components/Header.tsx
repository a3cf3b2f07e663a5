import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface HeaderProps {
  /** Text, or a control that takes the title's place. */
  title: ReactNode;
}

/** `children` are the actions at the right. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<HeaderProps>): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={layout.fill}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" shrinksToFit>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** An editor closes with a cross instead of an arrow. */
  leaveAction?: 'back' | 'close';
  /** Replaces going back in the stack. */
  onLeave?(): void;
}

/** `children` are the actions at the right. */
export function StackHeader({
  title,
  leaveAction = 'back',
  onLeave,
  children,
}: PropsWithChildren<StackHeaderProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leaveAction === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.actions.${leaveAction}`)}
        onPress={onLeave ?? navigation.goBack}
      />
      <View style={[layout.fill, styles.stackTitle]}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="heading"
            shrinksToFit
            minimumFontScale={0.8}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 6,
  },
  tabHeader: {paddingLeft: SPACING.lg},
  stackTitle: {paddingHorizontal: SPACING.xs},
});
