import type * as en from './en';

type WithoutSingular<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : WithoutSingular<Messages[Key]>;
};

/** The keys of an English namespace, less `_one`: Chinese and Japanese have only `_other`. */
export type Translation<Namespace extends keyof typeof en> = WithoutSingular<
  (typeof en)[Namespace]
>;

export type Translations = { [Namespace in keyof typeof en]: Translation<Namespace> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
