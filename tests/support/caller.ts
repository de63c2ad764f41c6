import { create } from 'axios';
import type { AxiosResponse } from 'axios';

/** An HTTP client that resolves with every answer, so that a test can look at a refusal. */
export function caller(baseURL: string, token?: string) {
  return create({
    baseURL,
    adapter: 'http',
    proxy: false,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });
}

/** The body of an answer that has to be a success. */
export async function ok<Body>(request: Promise<AxiosResponse<Body>>) {
  const { status, data, config } = await request;
  if (status >= 300)
    throw new Error(`${config.method} ${config.url}: ${status} ${JSON.stringify(data)}`);
  return data;
}
