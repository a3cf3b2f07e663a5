import {act, fireEvent, screen} from '@testing-library/react-native';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {openScreen, pressControl, renderApp} from '../../../test/renderApp';
import {writeFailureChanged} from '../../store/storageSlice';

// KeyboardAvoidingView compares its frame with the keyboard's position in the
// window, so it must start at the window's top and clear the banner by padding.
it('clears the banner by padding inside the keyboard-avoiding views of screens and sheets', async () => {
  const {store} = await renderApp();
  await openScreen('Labels');
  await pressControl('Add label');

  act(() => {
    store.dispatch(writeFailureChanged(true));
  });
  fireEvent(screen.getByRole('alert'), 'layout', {
    nativeEvent: {layout: {height: 100}},
  });

  const paddings = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .map(view => StyleSheet.flatten(view.props.style).paddingTop);
  expect(paddings.slice(-2)).toEqual([100, 124]);
});
