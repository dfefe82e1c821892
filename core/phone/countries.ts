/**
 * The countries of the sign-in list, with their calling codes. It imports no numbering plan, so the
 * form can be drawn before `mobile-number.ts` has loaded.
 */
export const CALLING_CODES = {
  SN: '221',
  CI: '225',
  BJ: '229',
  BF: '226',
  GN: '224',
  ML: '223',
  MR: '222',
  NE: '227',
  TG: '228',
  CM: '237',
  CF: '236',
  TD: '235',
  CG: '242',
  CD: '243',
  GA: '241',
  BI: '257',
  DJ: '253',
  KM: '269',
  MG: '261',
  MA: '212',
  DZ: '213',
  TN: '216',
  HT: '509',
  FR: '33',
} as const;
export type PhoneCountry = keyof typeof CALLING_CODES;

export const PHONE_COUNTRIES = Object.keys(CALLING_CODES) as PhoneCountry[];

/** The country to preset for a phone set to this region. */
export function presetCountry(regionCode: string | null | undefined): PhoneCountry {
  return PHONE_COUNTRIES.find((country) => country === regionCode) ?? 'SN';
}
