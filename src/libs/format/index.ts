export * from './codes';
export * from './useFormat';
