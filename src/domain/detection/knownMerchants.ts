/**
 * Display names of common collectors, by the start of their `normalizedKey` without spaces or
 * punctuation. The first match wins. Finding a series never depends on this table.
 */
const NAMES_BY_PREFIX: Readonly<Record<string, string>> = {
  // Insurance and medical aid
  '1LIFE': '1Life',
  ASSUPOL: 'Assupol',
  AVBOB: 'AVBOB',
  BESTMED: 'Bestmed',
  BONITAS: 'Bonitas',
  BUDGETINS: 'Budget Insurance',
  CAPFUNERAL: 'Capitec Funeral Plan',
  CLIENTELE: 'Clientèle',
  DIALDIRECT: 'Dialdirect',
  DISCINSURE: 'Discovery Insure',
  DISCLIFE: 'Discovery Life',
  DISCPREM: 'Discovery Health',
  FEDHEALTH: 'Fedhealth',
  HOLLARD: 'Hollard',
  KINGPRICE: 'King Price',
  LEGALWISE: 'LegalWise',
  LIBERTY: 'Liberty',
  MEDIHELP: 'Medihelp',
  METROPOLIT: 'Metropolitan',
  MIWAY: 'MiWay',
  MOMENTUM: 'Momentum',
  OLDMUT: 'Old Mutual',
  OUTSURANCE: 'Outsurance',
  SANLAM: 'Sanlam',
  SANTAM: 'Santam',
  // Loans and investments
  ALLANGRAY: 'Allan Gray',
  DIRECTAXIS: 'DirectAxis',
  FINCHOICE: 'FinChoice',
  NEDBHL: 'Nedbank Home Loan',
  SAHOMELOAN: 'SA Home Loans',
  SBSAHL: 'Standard Bank Home Loan',
  WESBANK: 'WesBank',
  // Phone, internet and television
  AFRIHOST: 'Afrihost',
  CELLC: 'Cell C',
  DSTV: 'DStv',
  MCHOICE: 'DStv',
  MULTICHOICE: 'DStv',
  MTN: 'MTN',
  MWEB: 'MWEB',
  SABCTV: 'SABC TV Licence',
  TELKOM: 'Telkom',
  VODACOM: 'Vodacom',
  WEBAFRICA: 'Webafrica',
  // Gyms, vehicles, security and municipalities
  AAOF: 'AA of South Africa',
  CARTRACK: 'Cartrack',
  CITYOFCT: 'City of Cape Town',
  FIDELITYADT: 'Fidelity ADT',
  NETSTAR: 'Netstar',
  PLANETFIT: 'Planet Fitness',
  VIRGINACT: 'Virgin Active',
  // Card subscriptions
  ADOBE: 'Adobe',
  AMAZONPRIME: 'Amazon Prime',
  APPLECOM: 'Apple',
  DISNEYPLUS: 'Disney+',
  DROPBOX: 'Dropbox',
  GITHUB: 'GitHub',
  GOOGLEONE: 'Google One',
  GOOGLEYOUT: 'YouTube',
  LINKEDIN: 'LinkedIn',
  MICROSOFT: 'Microsoft',
  MSFT: 'Microsoft',
  NETFLIX: 'Netflix',
  OPENAI: 'OpenAI',
  PLAYSTATION: 'PlayStation',
  SHOWMAX: 'Showmax',
  SPOTIFY: 'Spotify',
  YOUTUBE: 'YouTube',
};

const PREFIXES = Object.keys(NAMES_BY_PREFIX);

export function findKnownMerchantName(normalizedKey: string): string | undefined {
  const compactKey = normalizedKey.replace(/[^A-Z0-9]/g, '');
  const prefix = PREFIXES.find((candidate) => compactKey.startsWith(candidate));
  return prefix && NAMES_BY_PREFIX[prefix];
}
