import { compareText } from '../collections';

// Bundled because Hermes has no Intl.supportedValuesOf.
export const CURRENCIES: readonly string[] = `
AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY
COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR
IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR
MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD
SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG
XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

const KNOWN = new Set(CURRENCIES);

export function isCurrency(code: string): boolean {
  return KNOWN.has(code);
}

const THREE_DECIMALS = new Set<string | undefined>(['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

/** In these, "1.250" is as likely one and a quarter as it is thousands. */
export function hasThreeDecimals(code: string | undefined): boolean {
  return THREE_DECIMALS.has(code);
}

// Most national codes start with their country's code; these regions use a shared or foreign one.
const SHARED: Record<string, string> = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  USD: 'AS BQ EC FM GU MH MP PR PW SV TC TL VG VI',
  GBP: 'GG IM JE',
  CHF: 'LI',
  DKK: 'FO GL',
  AUD: 'KI NR TV',
  NZD: 'CK NU',
  ILS: 'PS',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
};

/** For browsers, and for phones whose locale names no currency. */
export function currencyOfRegion(region: string | null): string {
  if (region?.length !== 2) return 'USD';
  const shared = Object.keys(SHARED).find((code) => SHARED[code]?.includes(region));
  return shared ?? CURRENCIES.find((code) => code.startsWith(region)) ?? 'USD';
}

const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BRL BBD BMD BSD BZD FJD GYD JMD KYD NAD TTD XCD BND CUP LRD SBD SRD',
    '£': 'GBP EGP GIP FKP SHP',
    '¥': 'JPY CNY',
    '€': 'EUR',
    '₹': 'INR',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₩': 'KRW',
    '₫': 'VND',
    '₦': 'NGN',
    '₱': 'PHP',
    '₡': 'CRC',
    '₲': 'PYG',
    '₵': 'GHS',
    '₸': 'KZT',
    '₼': 'AZN',
    '₾': 'GEL',
    '฿': 'THB',
    円: 'JPY',
    元: 'CNY',
    us$: 'USD',
    c$: 'CAD NIO',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    mx$: 'MXN',
    r$: 'BRL',
    'cn¥': 'CNY',
    'jp¥': 'JPY',
    kr: 'SEK NOK DKK ISK',
    zł: 'PLN',
    kč: 'CZK',
    lei: 'RON MDL',
    ft: 'HUF',
    fr: 'CHF',
    rs: 'INR PKR LKR NPR MUR',
    rp: 'IDR',
    rm: 'MYR',
    r: 'ZAR',
    tl: 'TRY',
    ksh: 'KES',
    kd: 'KWD',
    '৳': 'BDT',
    лв: 'BGN',
    руб: 'RUB BYN',
    грн: 'UAH',
  }),
);

/** The currencies that a sign or code can stand for, the most widely used first. */
export function currenciesOfSign(typed: string): string[] {
  if (isCurrency(typed)) return [typed];
  const sign = typed.normalize('NFKC').replace(/\.$/, '');
  if (isCurrency(sign.toUpperCase())) return [sign.toUpperCase()];
  return SIGNS.get(sign.toLowerCase())?.split(' ') ?? [];
}

/** Orders currencies by code, after the household's own. */
export function homeFirst(home: string): (a: string, b: string) => number {
  return (a, b) => Number(b === home) - Number(a === home) || compareText(a, b);
}
