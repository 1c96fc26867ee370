/** The ISO 4217 codes of the currencies that people pay in. */
const CURRENCY_CODES: readonly string[] = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP
  BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP
  GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR
  KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK
  MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR
  SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS
  UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

const RUPEES = ['INR', 'PKR', 'LKR', 'NPR', 'MUR', 'SCR'];
const DOLLARS_AND_PESOS = `USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP CUP DOP UYU
  BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD`.split(/\s+/);

// Where currencies share a symbol, the likeliest comes first.
const CURRENCIES_OF_SYMBOL = new Map<string, readonly string[]>([
  ['$', DOLLARS_AND_PESOS],
  ['£', ['GBP', 'EGP', 'FKP', 'GIP', 'SHP']],
  ['¥', ['JPY', 'CNY']],
  ['￥', ['JPY', 'CNY']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['RS', RUPEES],
  ['₨', RUPEES],
  ['C$', ['CAD', 'NIO']],
  ...`€=EUR ₹=INR ₩=KRW ₽=RUB ₺=TRY ₪=ILS ₫=VND ₱=PHP ฿=THB ₴=UAH ₦=NGN ZŁ=PLN KČ=CZK 円=JPY 元=CNY
    US$=USD CA$=CAD CDN$=CAD A$=AUD AU$=AUD NZ$=NZD S$=SGD HK$=HKD NT$=TWD MX$=MXN R$=BRL
    JP¥=JPY CN¥=CNY`
    .split(/\s+/)
    .map((pair): [string, string[]] => [pair.slice(0, -4), [pair.slice(-3)]]),
]);

/**
 * The currency that a symbol or code stands for, in any letter case, or null. A symbol that several
 * share, such as "$", is the phone's currency if that is one of them.
 */
export function currencyOf(symbolOrCode: string, phoneCurrency: string): string | null {
  const mark = symbolOrCode.replace(/[\s.]/g, '').toUpperCase();
  const sharing = CURRENCIES_OF_SYMBOL.get(mark);
  if (sharing) return sharing.includes(phoneCurrency) ? phoneCurrency : (sharing[0] ?? null);
  return CURRENCY_CODES.includes(mark) ? mark : null;
}
