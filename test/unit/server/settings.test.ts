import { readGateway, readSmsLimits } from '@/functions/settings';

const KANNEL_URL = 'https://sms.example.org/cgi-bin/sendsms';

test('with nothing set there is no gateway, and spending is capped', () => {
  expect(readGateway({ KANNEL_URL: '' })).toBeNull();
  expect(readSmsLimits({ SMS_PER_DAY: '' })).toMatchObject({
    perDay: 1_000,
    perAddressPerDay: 200,
  });
});

test('settings are read as people type them', () => {
  expect(readSmsLimits({ SMS_COUNTRIES: ' sn, CI,' }).countries).toEqual(['SN', 'CI']);
  expect(readGateway({ KANNEL_URL, KANNEL_USERNAME: 'leerna', KANNEL_PASSWORD: 'secret' })).toEqual(
    {
      url: KANNEL_URL,
      username: 'leerna',
      password: 'secret',
      from: 'Leerna',
    },
  );
});

test('a wrong or missing setting is named', () => {
  expect(() => readSmsLimits({ SMS_COUNTRIES: 'Senegal' })).toThrow('SMS_COUNTRIES');
  expect(() => readSmsLimits({ SMS_PER_DAY: 'many' })).toThrow('SMS_PER_DAY');
  expect(() => readGateway({ KANNEL_URL, KANNEL_USERNAME: 'leerna' })).toThrow('KANNEL_PASSWORD');
});
