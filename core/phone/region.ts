import { PHONE_COUNTRIES, type PhoneCountry } from './countries';

const TIME_ZONE_CITIES: Record<PhoneCountry, string> = {
  SN: 'Dakar',
  CI: 'Abidjan',
  BJ: 'Porto-Novo',
  BF: 'Ouagadougou',
  GN: 'Conakry',
  ML: 'Bamako',
  MR: 'Nouakchott',
  NE: 'Niamey',
  TG: 'Lome',
  CM: 'Douala',
  CF: 'Bangui',
  TD: 'Ndjamena',
  CG: 'Brazzaville',
  CD: 'Kinshasa',
  GA: 'Libreville',
  BI: 'Bujumbura',
  DJ: 'Djibouti',
  KM: 'Comoro',
  MG: 'Antananarivo',
  MA: 'Casablanca',
  DZ: 'Algiers',
  TN: 'Tunis',
  HT: 'Port-au-Prince',
  FR: 'Paris',
};

/** Many phones offer French only as « Français (France) »: their time zone says where they are. */
export function regionOf(regionCode: string | null, timeZone: string | null): string | null {
  if (regionCode && regionCode !== 'FR') return regionCode;
  const isHere = (country: PhoneCountry) => timeZone?.endsWith(`/${TIME_ZONE_CITIES[country]}`);
  return PHONE_COUNTRIES.find(isHere) ?? regionCode;
}
