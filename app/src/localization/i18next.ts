import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './languages/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text, so escaping would show "O&#39;Brien".
  interpolation: { escapeValue: false },
});
