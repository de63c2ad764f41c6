import { screen } from '@testing-library/react-native';

import { fillIn, world } from '../../support/open-app';

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function codeSentTo(number: string) {
  await findHeading('Enter the code');
  const [latest] = await world.smsTo(number);
  return latest?.code ?? '';
}

export async function enterCode(number: string) {
  await fillIn('SMS code', await codeSentTo(number));
}

export async function enterWrongCode(number: string) {
  await fillIn('SMS code', (await codeSentTo(number)) === '000000' ? '111111' : '000000');
}
