import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // Text is drawn by React Native or spoken, never parsed as HTML.
  interpolation: { escapeValue: false },
});

/** Translates outside components: in speech, notifications and pure logic. */
export const { t } = i18n;

export { useTranslation } from 'react-i18next';
