import { expect, test } from 'vitest';

import { describeCrash } from './describe-crash';

function hermesError(message: string) {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    '    at OrderCard (address at /var/containers/Warraq.app/main.jsbundle:1:48213)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:907)',
  ].join('\n');
  return error;
}

test('a crash is described by its type and its places in the code', () => {
  expect(describeCrash(hermesError('Zainab, 0770 000 0142'))).toEqual({
    errorType: 'TypeError',
    frames: ['OrderCard:1:48213', 'anonymous:1:907'],
  });
});

test('a message that looks like a stack frame is left out', () => {
  const { frames } = describeCrash(hermesError('Deliver\n  at Karrada (house:12:3)'));

  expect(frames).toEqual(['OrderCard:1:48213', 'anonymous:1:907']);
});

test('a thrown value that is not an error is not described', () => {
  expect(describeCrash({ customerName: 'Zainab' })).toEqual({ errorType: 'Unknown', frames: [] });
});
