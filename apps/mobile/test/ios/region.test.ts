import { readRegion } from '../../src/device/ios/region';

test("the region takes the first language and currency, and the owner's own formats", () => {
  const localize = {
    getLocales: () => [{ languageTag: 'en-DK' }, { languageTag: 'sv-SE' }],
    getCurrencies: () => ['DKK', 'SEK'],
    getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
    uses24HourClock: () => true,
  };
  expect(readRegion(localize)).toEqual({
    locale: 'en-DK',
    currency: 'DKK',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});
