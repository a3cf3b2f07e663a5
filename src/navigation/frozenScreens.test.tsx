import {act, screen} from '@testing-library/react-native';
import {createEntry} from '../../test/factories';
import {
  openScreen,
  openTab,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import {preferencesChanged} from '../store/preferencesSlice';
import {DARK_THEME} from '../theme/tokens';

// react-native-screens freezes a screen from a timer.
const waitUntilFrozen = () =>
  act(() => new Promise(resolve => setTimeout(resolve, 50)));

it.each([
  ['another tab', () => openTab('Settings'), () => openTab('Bookkeeping')],
  ['a stack screen', () => openScreen('Labels'), () => pressControl('Back')],
])(
  'applies a theme change to a list that was frozen behind %s',
  async (_, hideTab, showTab) => {
    const {store} = await renderApp({
      records: {entries: [createEntry({amount: '12.50'})]},
    });
    await openTab('Bookkeeping');
    await hideTab();
    await waitUntilFrozen();

    act(() => {
      store.dispatch(preferencesChanged({theme: 'dark'}));
    });
    await waitUntilFrozen();
    await showTab();

    const [, dayTotal] = screen.getAllByText('−$12.50');
    expect(dayTotal).toHaveStyle({color: DARK_THEME.colors.textSecondary});
  },
);
