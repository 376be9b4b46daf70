export * from './createI18n';
export * from './I18nProvider';
export * from './languages';
