import { regionOf } from '@/core/phone/region';

test.each([
  ['CI', 'Africa/Dakar', 'CI'],
  ['FR', 'Africa/Dakar', 'SN'],
  [null, 'Africa/Bamako', 'ML'],
  ['FR', 'Europe/Paris', 'FR'],
  ['FR', 'UTC', 'FR'],
  [null, null, null],
])('a phone set to %s in %s is taken to be in %s', (region, timeZone, expected) => {
  expect(regionOf(region, timeZone)).toBe(expected);
});
