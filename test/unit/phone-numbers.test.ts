import { getCountryCallingCode } from 'libphonenumber-js/mobile';

import { CALLING_CODES, PHONE_COUNTRIES, presetCountry } from '@/core/phone/countries';
import { readMobileNumber } from '@/core/phone/mobile-number';

test.each([
  ['SN', '77 000 00 01', '+221770000001'],
  ['SN', '77.000.00.01', '+221770000001'],
  ['SN', '00221770000001', '+221770000001'],
  ['SN', '221770000001', '+221770000001'],
  ['SN', '\u202A+221\u00A077\u202F000\u200E 00 01\u202C', '+221770000001'],
  ['SN', '(+221) 77-000-00-01', '+221770000001'],
  ['CI', '07 00 00 00 01', '+2250700000001'],
  ['BJ', '01 90 00 00 01', '+2290190000001'],
  ['SN', '+225 07 00 00 00 01', '+2250700000001'],
] as const)('in %s, %j is %s', (country, typed, number) => {
  expect(readMobileNumber(typed, country)?.number).toBe(number);
});

test.each(['77 000 00', '33 800 00 01', '77 000 00 011', '', 'Awa'])(
  '%j can get no SMS',
  (typed) => {
    expect(readMobileNumber(typed, 'SN')).toBeNull();
  },
);

test('the calling codes of the list are those of the numbering plans', () => {
  const planned = PHONE_COUNTRIES.map((country) => [country, getCountryCallingCode(country)]);
  expect(CALLING_CODES).toEqual(Object.fromEntries(planned));
});

test('the phone’s region presets the country, where it is in the list', () => {
  expect(['CI', 'US', null].map(presetCountry)).toEqual(['CI', 'SN', 'SN']);
});
