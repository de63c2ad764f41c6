interface EnglishPlural {
  one: string;
  other: string;
}

type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

/** The Arabic twin of a set of English messages: the same keys, with six forms for each plural. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? ArabicPlural
      : Translation<English[Key]>;
};

/** The dotted path of every message, such as `common.save`. */
export type KeyOf<Messages> = {
  [Key in keyof Messages & (string | number)]: Messages[Key] extends string | EnglishPlural
    ? `${Key}`
    : `${Key}.${KeyOf<Messages[Key]>}`;
}[keyof Messages & (string | number)];
