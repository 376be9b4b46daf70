export const appleAuth = {
  isSupported: true,
  Error: { CANCELED: '1001' },
  Operation: { LOGIN: 1 },
  Scope: { EMAIL: 0, FULL_NAME: 1 },
  performRequest: jest.fn(),
};

export const appleAuthAndroid = {
  isSupported: true,
  Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  ResponseType: { ALL: 'ALL' },
  Scope: { ALL: 'ALL' },
  configure: jest.fn(),
  signIn: jest.fn(),
};
