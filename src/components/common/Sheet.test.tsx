import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { HomeScreen } from '../../screens/HomeScreen';
import { pressButton, renderApp } from '../../testing/renderApp';

const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

const openSheet = () => pressButton(/^Neighbourhood:/);
const querySheetOption = () => screen.queryByRole('radio', { name: 'Baklalı' });
const getModal = () => screen.UNSAFE_getByType(BottomSheetModal);
const getDismissListener = () => getModal().props.onDismiss;
const getBottomPadding = () =>
  getModal().findByType(BottomSheetScrollView).props.contentContainerStyle.paddingBottom;

beforeEach(async () => {
  await renderApp();
  await openSheet();
});

test('closes when the user dismisses it', () => {
  act(getDismissListener());

  expect(querySheetOption()).toBeNull();
});

test('stays open when an earlier sheet finishes sliding out', async () => {
  const reportEarlierDismissal = getDismissListener();
  await pressButton('Close');
  await openSheet();

  act(reportEarlierDismissal);

  expect(querySheetOption()).not.toBeNull();
});

test('closes when another screen opens', async () => {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;

  await act(async () => navigation.navigate('About'));

  expect(screen.UNSAFE_queryByType(BottomSheetModal)).toBeNull();
});

test('lets its content scroll clear of the keyboard', () => {
  const restingPadding = getBottomPadding();

  act(() => DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates: { height: 300, screenY: 500 } }));

  expect(getBottomPadding()).toBe(restingPadding + 300);
});
