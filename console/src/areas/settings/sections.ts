import type { Schemas } from '../../api/client';

export type Section = keyof Schemas['Settings'];

export const SECTIONS: Section[] = [
  'seller',
  'bankAccount',
  'terms',
  'privacyPolicy',
  'sellerNotice',
  'closedDays',
];

/** The version that the API expects for a setting that has never been saved. */
export const UNSET_SETTING = { version: 0 };

export function listMissingSections(settings: Schemas['Settings']): Section[] {
  return SECTIONS.filter(
    section => section !== 'closedDays' && settings[section] === null,
  );
}
