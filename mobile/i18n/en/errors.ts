import { fieldErrorMessages } from '@warraq/domain/field-errors';

export const errors = {
  fields: fieldErrorMessages,
  loadFailed: 'This could not be loaded',

  noAnswer: 'No connection. Check your internet and try again.',
  signedOut: 'Your session has ended. Sign in again.',
  notApproved: 'Only an approved shop can do this.',
  missing: 'This no longer exists.',
  conflict: 'This was changed elsewhere. Check it and try again.',
  tooLarge: 'This file is too large.',
  invalid: 'Some of this was not accepted. Check it and try again.',
  tooOften: 'Too many tries. Try again in %{wait}.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',

  sectionNotEmpty: 'This section still has products. Move or delete them first.',
  smsUnavailable: 'We could not send the SMS just now. Try again.',
  smsRefused: 'We could not send an SMS to this number. Check it and try again.',
  smsPaused: 'We cannot send an SMS just now. Try again in %{wait}.',
};
