export { expect } from '@playwright/test';
export { offsetPosition } from '../../dev/offsetPosition';
export * from './api';
export * from './campaigns';
export { API_URL } from './environment';
export { test } from './fixtures';
export type { Phone } from './Phone';
export * from './players';
export * from './signIn';
