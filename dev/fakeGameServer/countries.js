function defineCountry(code, name, currencySymbol, currencyRate) {
  return { code, name, currencySymbol, currencyRate };
}

export const COUNTRIES = {
  poland: defineCountry(1, 'Polska', 'zł', 1),
  england: defineCountry(3, 'England', '£', 6.66667),
  romania: defineCountry(9, 'România', 'lei', 1),
  italy: defineCountry(10, 'Italia', '€', 4),
  netherlands: defineCountry(12, 'Nederland', '€', 4),
  germany: defineCountry(15, 'Deutschland', '€', 4),
  france: defineCountry(16, 'France', '€', 4),
  spain: defineCountry(17, 'España', '€', 4),
  brazil: defineCountry(21, 'Brasil', 'R$', 1),
  sweden: defineCountry(31, 'Sverige', 'kr', 0.5),
  ireland: defineCountry(32, 'Ireland', '€', 4),
  nigeria: defineCountry(38, 'Nigeria', '₦', 2.22222),
  turkey: defineCountry(41, 'Türkiye', '₺', 2.5),
  cuba: defineCountry(97, 'Cuba', '$MN', 2.5),
};

/** The country whose currency is the game's base unit. */
export const BASE_COUNTRY = COUNTRIES.poland;

/** An unlisted `code` yields an invented country, which no currency table contains. */
export function getCountry(code) {
  const country = Object.values(COUNTRIES).find((candidate) => candidate.code === code);
  return country ?? defineCountry(code, 'Atlantis', '¤', 3);
}
