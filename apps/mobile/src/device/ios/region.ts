import type { Region } from '@betimes/shared/format';
import type * as Localize from 'react-native-localize';

export type RegionLibrary = Pick<
  typeof Localize,
  'getLocales' | 'getCurrencies' | 'getNumberFormatSettings' | 'uses24HourClock'
>;

export const readRegion = (localize: RegionLibrary): Region => ({
  locale: localize.getLocales()[0]?.languageTag ?? 'en-US',
  currency: localize.getCurrencies()[0] ?? 'USD',
  decimalSeparator: localize.getNumberFormatSettings().decimalSeparator,
  uses24HourClock: localize.uses24HourClock(),
});
