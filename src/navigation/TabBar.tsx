import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {layout} from '../theme/layout';
import {createStyles} from '../theme/useTheme';
import type {TabParamList} from './types';

const TAB_ICONS: Record<
  keyof TabParamList,
  {selected: IconName; unselected: IconName}
> = {
  Savings: {selected: 'piggy-bank', unselected: 'piggy-bank-outline'},
  Bookkeeping: {selected: 'notebook', unselected: 'notebook-outline'},
  Statistics: {selected: 'chart-box', unselected: 'chart-box-outline'},
  Assets: {selected: 'wallet', unselected: 'wallet-outline'},
  Settings: {selected: 'cog', unselected: 'cog-outline'},
};

interface TabButtonProps {
  name: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButtonContent({
  name,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';
  const selectTab = (): void => {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  };
  return (
    <Touchable
      role="tab"
      aria-label={t(`common.tabs.${name}`)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[layout.centered, styles.tab]}>
      <Icon
        name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
        color={color}
      />
      <Text
        shrinksToFit
        maxFontSizeMultiplier={1.1}
        variant={isSelected ? 'smallStrong' : 'small'}
        color={color}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          routeKey={route.key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, height: 56, gap: 2},
}));
