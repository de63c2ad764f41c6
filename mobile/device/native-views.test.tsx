import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { OverlayHost } from '../components/ui/OverlayHost';
import { MovableMap } from './MovableMap';
import { DatePicker, TimePicker } from './Pickers';
import { StillMap } from './StillMap';

jest.mock('../hooks/usePreferences', () => ({
  useAppearance: () => 'dark',
  useLanguage: () => 'en',
}));
jest.mock('expo-router', () => ({ usePathname: () => '/settings/hours' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return class NativeMap extends Component {
    animateToRegion = jest.fn();
    render = () => null;
  };
});

beforeEach(() => void jest.clearAllMocks());

describe('the maps', () => {
  const baghdad = { lat: 33.3, lng: 44.4 };
  const basra = { lat: 30.5, lng: 47.8 };
  const overBasra = { latitude: 30.5, longitude: 47.8 };
  const map = () => screen.UNSAFE_getByType(MapView);

  function showMovableMap() {
    const onMoved = jest.fn();
    render(<MovableMap focus={baghdad} onMoved={onMoved} />);
    fireEvent(map(), 'mapReady');
    const focusOnBasra = () => screen.rerender(<MovableMap focus={basra} onMoved={onMoved} />);
    return { onMoved, focusOnBasra };
  }

  test('the still map follows its centre', () => {
    render(<StillMap centre={baghdad} />);
    screen.rerender(<StillMap centre={basra} />);
    expect(map().props.initialRegion).toMatchObject(overBasra);
  });

  test('a drag on Google’s map reports the new centre', () => {
    const { onMoved } = showMovableMap();
    fireEvent(map(), 'regionChangeComplete', overBasra, { isGesture: true });
    expect(onMoved).toHaveBeenCalledWith(basra);
  });

  test('a drag on Apple’s map, which marks no gesture, reports the new centre', () => {
    const { onMoved } = showMovableMap();
    fireEvent(map(), 'touchStart');
    fireEvent(map(), 'regionChangeComplete', overBasra, { isGesture: false });
    expect(onMoved).toHaveBeenCalledWith(basra);
  });

  test('a new focus moves the map', () => {
    showMovableMap().focusOnBasra();
    expect(map().instance.animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining(overBasra),
    );
  });

  test('a move to a new focus is not taken for the seller’s', () => {
    const { onMoved, focusOnBasra } = showMovableMap();
    fireEvent(map(), 'touchStart');
    focusOnBasra();
    fireEvent(map(), 'regionChangeComplete', overBasra, { isGesture: false });
    expect(onMoved).not.toHaveBeenCalled();
  });
});

describe('the pickers', () => {
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  const wheel = () => screen.getByLabelText('Opens');
  const android = {
    shown: dialog,
    choose: (date: Date) => dialog()?.onValueChange?.(event, date),
    close: () => dialog()?.onDismiss?.(),
  };
  const ios = {
    shown: () => wheel().props,
    choose(date: Date) {
      fireEvent(wheel(), 'valueChange', event, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    close: () => fireEvent(wheel(), 'accessibilityEscape'),
  };
  const picker = Platform.OS === 'android' ? android : ios;
  const show = (element: ReactElement) => render(element, { wrapper: OverlayHost });
  const newProps = () => ({ title: 'Opens', onPick: jest.fn(), onDismiss: jest.fn() });

  test('the time picker opens at the given time on the phone’s own clock', () => {
    show(<TimePicker value="21:30" {...newProps()} />);
    expect(picker.shown()?.value.toTimeString()).toMatch(/^21:30/);
  });

  test('a picked time is read from the phone’s own clock', () => {
    const props = newProps();
    show(<TimePicker value="21:30" {...props} />);
    picker.choose(new Date(2027, 0, 9, 0, 5));
    expect(props.onPick.mock.calls).toEqual([['00:05']]);
  });

  test('closing a picker dismisses it', () => {
    const props = newProps();
    show(<TimePicker value="21:30" {...props} />);
    picker.close();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a picker that is drawn again is not closed and reopened', () => {
    show(<TimePicker value="21:30" {...newProps()} />);
    screen.rerender(<TimePicker value="21:30" {...newProps()} />);
    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
  });

  test('a picked day is read from the phone’s own calendar', () => {
    const props = newProps();
    show(<DatePicker value="2027-01-10" earliest="2027-01-09" {...props} />);
    picker.choose(new Date(2027, 2, 21, 23, 59));
    expect(props.onPick.mock.calls).toEqual([['2027-03-21']]);
  });

  test('the date picker offers no day before the earliest', () => {
    show(<DatePicker value="2027-01-10" earliest="2027-01-09" {...newProps()} />);
    expect(picker.shown()?.minimumDate).toEqual(new Date(2027, 0, 9));
  });
});
