import type { Schemas } from '../services/api';

export function createUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'buyer@example.com',
    nameKanji: '見本 太郎',
    nameKana: 'ミホン タロウ',
    phone: '090-1234-5678',
    language: 'en',
    referralCode: 'ABCD2345',
    payoutAccount: null,
    createdAt: '2027-04-01T03:00:00Z',
    ...overrides,
  };
}

export function createAddress(
  overrides: Partial<Schemas['Address']> = {},
): Schemas['Address'] {
  return {
    id: 'address-1',
    postcode: '1000001',
    prefecture: '東京都',
    city: '千代田区',
    street: '千代田1-1',
    building: null,
    lat: null,
    lng: null,
    ...overrides,
  };
}
