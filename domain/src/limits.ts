export const MEGABYTE = 1024 * 1024;

export const limits = {
  nameLength: 120,
  descriptionLength: 1_000,
  addressLength: 300,
  noteLength: 200,
  passcodeLength: { min: 6, max: 12 },
  smsCodeLength: 6,
  smsCodeMinutes: 10,

  price: { min: 250, max: 10_000_000, step: 250 },
  pagePrice: { min: 1, max: 10_000 },
  bindingPrice: { min: 0, max: 100_000 },
  cash: { min: 0, max: 10_000_000 },
  payment: { min: -1_000_000_000, max: 1_000_000_000 },
  percentage: { min: 1, max: 500 },

  sectionsPerShop: 200,
  productsPerShop: 10_000,
  productsPerRequest: 200,
  linesPerOrder: 100,
  quantity: { min: 1, max: 999 },
  copies: { min: 1, max: 500 },
  pagesPerFile: 2_000,
  pageSize: { min: 1, max: 100 },

  jsonBytes: MEGABYTE,
  photoBytes: MEGABYTE,
  photoSide: 1_600,
  printFileBytes: 50 * MEGABYTE,
  spreadsheetBytes: 16 * MEGABYTE,
} as const;
