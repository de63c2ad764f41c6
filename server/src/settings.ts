import { number, object, string, ValidationError } from 'yup';
import type { InferType } from 'yup';

const SHORTEST_SECRET = 16;

const needed = string().required('${path} is missing');
const secret = needed.min(SHORTEST_SECRET, '${path} needs at least ${min} characters');
const wholeNumber = number().typeError('${path} is not a number').integer().min(0);

const isAddress = {
  name: 'address',
  message: '${path} is not a URL',
  test: (text?: string): boolean => !text || URL.canParse(text),
};

const neededForS3 = string()
  .default('')
  .when('S3_BUCKET', { is: Boolean, then: (setting) => setting.required('${path} is missing') });

const settingsSchema = object({
  HOST: string().default('0.0.0.0'),
  PORT: wholeNumber.max(65_535).default(3_000),
  DATABASE_URL: needed.test(isAddress),
  CUSTOMER_API_KEY: secret,
  ADMIN_API_KEY: secret.when('CUSTOMER_API_KEY', ([customerKey]: unknown[], key) =>
    key.test(
      'differs',
      '${path} must differ from CUSTOMER_API_KEY',
      (adminKey) => !adminKey || adminKey !== customerKey,
    ),
  ),
  KANNEL_URL: needed.test(isAddress),
  KANNEL_USERNAME: needed,
  KANNEL_PASSWORD: needed,
  KANNEL_SENDER: string().default('Warraq'),
  SMS_PER_HOUR: wholeNumber.min(1).default(2_000),
  COURIER_URL: needed.test(isAddress),
  COURIER_API_KEY: needed,
  COURIER_SIGNING_SECRET: secret,
  FILES_FOLDER: string().default('.data/files'),
  S3_BUCKET: string(),
  S3_ENDPOINT: neededForS3.test(isAddress),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: neededForS3,
  S3_SECRET_ACCESS_KEY: neededForS3,
  TRUSTED_PROXIES: string(),
  LOG_LEVEL: string().oneOf(['error', 'warn', 'info']).default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

/** The settings, or every problem with them. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings | { problems: string[] } {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return settingsSchema.validateSync(given, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problems: error.errors };
  }
}
