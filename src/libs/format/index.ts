export * from './codes';
export { getWholePercent } from './numbers';
export * from './useFormat';
