import type { components } from './schema.gen';

/** Every schema of the contract, such as `Schemas['DropCreation']`. */
export type Schemas = components['schemas'];

export type Campaign = Schemas['Campaign'];
export type Drop = Schemas['Drop'];
export type DropKind = Schemas['DropKind'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldError = Schemas['FieldError'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type LiveEvent = Schemas['LiveEvent'];
export type Media = Schemas['Media'];
export type Membership = Schemas['Membership'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type Problem = Schemas['Problem'];
export type Question = Schemas['Question'];
export type Redemption = Schemas['Redemption'];
export type Referral = Schemas['Referral'];
export type Reward = Schemas['Reward'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
