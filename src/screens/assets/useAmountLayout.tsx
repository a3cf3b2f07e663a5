import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {RowProps} from '../../components/Row';

/** In points at a font scale of 1. Below it, an amount leaves a title only a few letters. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** The returned function gives the `Row` props that put an amount beside the text, or under it when text is large. */
export function useAmountLayout(): (
  amount: ReactElement,
) => Pick<RowProps, 'trailing' | 'footer'> {
  const {width, fontScale} = useWindowDimensions();
  return amount =>
    width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
      ? {trailing: null, footer: <View style={styles.footer}>{amount}</View>}
      : {trailing: amount};
}

const styles = StyleSheet.create({
  footer: {alignSelf: 'flex-end', maxWidth: '100%'},
});
