import { readStoredJson, writeStoredJson } from './storage';

export const REFERRAL_REWARD_JPY = 30_000;

const STORAGE_KEY = 'invitedReferralCode';

export function parseReferralCode(text: string): string | null {
  const code = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  return /^[A-Z\d]{8}$/.test(code) ? code : null;
}

/** The code that was last typed or opened as an invitation link, which Order Review fills in. */
export function readInvitedReferralCode(): Promise<string | null> {
  return readStoredJson<string>(STORAGE_KEY);
}

/** `null` forgets the code. */
export function writeInvitedReferralCode(code: string | null): Promise<void> {
  return writeStoredJson(STORAGE_KEY, code);
}
