import type {
  CodeRequest,
  CodeSent,
  PasscodeReset,
  SignIn,
  SignUp,
  TypedCode,
} from '@warraq/domain/accounts';
import type { SignedIn } from '@warraq/domain/shop';
import type { AxiosInstance } from 'axios';

export async function requestSmsCode(http: AxiosInstance, request: CodeRequest): Promise<CodeSent> {
  return (await http.post<CodeSent>('/auth/sms-code', request)).data;
}

export async function checkCode(http: AxiosInstance, typed: TypedCode): Promise<void> {
  await http.post('/auth/check-code', typed);
}

export async function signUp(http: AxiosInstance, account: SignUp): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/verify', account)).data;
}

export async function signIn(http: AxiosInstance, { phone, passcode }: SignIn): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/login', { phone, passcode })).data;
}

export async function resetPasscode(http: AxiosInstance, reset: PasscodeReset): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/reset', reset)).data;
}

export async function endSession(http: AxiosInstance): Promise<void> {
  await http.post('/auth/logout', {});
}
