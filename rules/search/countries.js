import { COUNTRIES } from '../common/countries.js';
import { createMatcher } from './matcher.js';
import published from './published.cjs';

/** Everyday names and nationality words that the published lists lack. The Arabic is model-translated. */
// prettier-ignore
const EVERYDAY = {
  AE: 'Emirates,Emirati,Dubai,Abu Dhabi,الإمارات,إماراتي', AF: 'أفغاني', AR: 'Argentine,Argentinian', AT: 'نمساوي', AU: 'Aussie',
  BA: 'Bosnia,Bosnian,البوسنة,بوسني', BD: 'Bengali,بنغالي', BN: 'Brunei', BY: 'بيلاروسيا,بيلاروسي', CD: 'DRC,DR Congo,كونغولي',
  CI: 'كوت ديفوار,إيفواري,عاجي', CV: 'Cabo Verde', CZ: 'التشيك,تشيكي', GR: 'Hellas', HK: 'Hongkonger', HU: 'هنغاريا,هنغاري',
  GB: 'Britain,Briton,England,English,Scotland,Scottish,Wales,Welsh,Northern Ireland,GB,بريطانيا,بريطاني,إنجلترا,إنجليزي,إنكلترا,اسكتلندا,اسكتلندي,ويلز',
  IE: 'Eire,Republic of Ireland', IR: 'Persia,Persian', KG: 'قيرغيزي', KM: 'قمري', KP: 'DPRK,كوري شمالي',
  KR: 'Korea,Korean,كوريا,كوري,كوري جنوبي', KZ: 'Kazakh,كازاخي', LA: 'Laos,Lao', MD: 'Moldova', MK: 'Macedonia,مقدوني',
  MM: 'Burma,ميانمار', MO: 'Macau', MV: 'Maldivian,المالديف,مالديفي', NL: 'Holland', NP: 'Nepali', NZ: 'NZ,Kiwi',
  PH: 'Filipina,Pinoy', PS: 'Palestinian', SA: 'KSA,Saudi Arabian,Kingdom of Saudi Arabia,المملكة العربية السعودية',
  SK: 'Slovak', SS: 'South Sudanese,جنوب سوداني', SY: 'Syria', SZ: 'Swaziland,إسواتيني', TJ: 'طاجيكي', TL: 'East Timor',
  TM: 'Turkmen,تركماني', US: 'America,أمريكا,أمريكي,أميركا,أميركي,الولايات المتحدة الأمريكية', UZ: 'Uzbek,أوزبكي',
  VA: 'Vatican', XK: 'Kosovar,Kosovan', YE: 'Yemeni', ZA: 'RSA,جنوب أفريقي',
};

/** A country's published names in `language`, the usual one first. */
export const countryNamesIn = (language, code) =>
  [(language === 'ar' ? published.arabic : published.english)[code] ?? code].flat();

/** Every name of a country and of its people, in both languages. */
export function countryNames(code) {
  const [arabic] = countryNamesIn('ar', code);
  return [
    ...countryNamesIn('en', code),
    arabic,
    // Arabic makes the word for a people from a one-word name: مصر, مصري; ألمانيا, ألماني.
    !arabic.includes(' ') && arabic.replace(/^ال/, '').replace(/ي?[اة]?$/, 'ي'),
    // The published list gives "Welsh" to Wallis and Futuna.
    code !== 'WF' && published.nationalities[code],
    ...(EVERYDAY[code]?.split(',') ?? []),
  ].filter(Boolean);
}

const match = createMatcher(COUNTRIES, countryNames, (code) => [code]);

/** The ISO codes of the countries that `text` matches, best first. */
export const searchCountries = (text) => match(text).flat();
