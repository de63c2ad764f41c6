import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { BAGHDAD_CENTRE } from '@warraq/domain/pin';
import { PinPicker } from '@warraq/mobile/components/location/PinPicker';
import { Appear } from '@warraq/mobile/components/ui/Appear';
import { SearchWell } from '@warraq/mobile/components/ui/SearchWell';
import { Platform, Text } from 'react-native';

import { fillIn, tap } from '../support/open-app';
import { showScreen } from '../support/show-screen';

async function showArabicSearch(value = '') {
  const onChangeText = jest.fn();
  await showScreen(<SearchWell label="بحث" value={value} onChangeText={onChangeText} />, {
    language: 'ar',
  });
  return { input: await screen.findByLabelText('بحث'), onChangeText };
}

const covers = () => screen.queryAllByTestId('input-cover', { includeHiddenElements: true });

test.each([
  ['0770 123', 'ltr'],
  ['زينب', 'rtl'],
])('in an Arabic search, %s runs %s', async (value, direction) => {
  const { input } = await showArabicSearch(value);

  expect(input).toHaveStyle({ direction, writingDirection: direction, textAlign: 'right' });
});

test('a search takes Arabic digits as Latin ones, whose groups can keep their order', async () => {
  const { onChangeText } = await showArabicSearch();

  await fillIn('بحث', '٠٧٧٠ ١٢٣');

  expect(onChangeText).toHaveBeenCalledWith('0770 123');
});

test('only Android covers an Arabic input, so that a drag from it scrolls the form', async () => {
  await showArabicSearch();

  expect(covers()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('an input in use is not covered', async () => {
  const { input } = await showArabicSearch();

  fireEvent(input, 'focus');

  expect(covers()).toEqual([]);
});

test('what appears is visible even if its animation never runs', async () => {
  await showScreen(
    <Appear>
      <Text>A sheet</Text>
    </Appear>,
  );

  expect(await screen.findByText('A sheet')).toBeVisible();
});

test('a rough location moves the map, and leaves the pin for the seller to place', async () => {
  const basra = { lat: 30.5, lng: 47.8 };
  const phone = await showScreen(
    <PinPicker
      mustPlace
      title="Door"
      start={BAGHDAD_CENTRE}
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  phone.map.location = { ...basra, isRough: true };

  await tap('Go to my location');

  await screen.findByText(/only roughly where you are/);
  expect(phone.map.focus()).toEqual(basra);
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
});
