import { desk } from './desk';

export const matchday = { desk };
