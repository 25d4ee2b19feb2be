/** Names that GeoNames' packages lack. They are model-written. */
import type { SourceTown } from './geoNames';

/** The local name for GeoNames' English one, in the countries whose language the app speaks. */
const LOCAL_REGION_NAMES: Record<string, Record<string, string>> = {
  AT: {
    Carinthia: 'Kärnten',
    'Lower Austria': 'Niederösterreich',
    Styria: 'Steiermark',
    Tyrol: 'Tirol',
    'Upper Austria': 'Oberösterreich',
    Vienna: 'Wien',
  },
  DE: {
    'Baden-Wurttemberg': 'Baden-Württemberg',
    Bavaria: 'Bayern',
    Hesse: 'Hessen',
    'Lower Saxony': 'Niedersachsen',
    'North Rhine-Westphalia': 'Nordrhein-Westfalen',
    Saxony: 'Sachsen',
    'Saxony-Anhalt': 'Sachsen-Anhalt',
    'State of Berlin': 'Berlin',
    Thuringia: 'Thüringen',
  },
  ES: {
    Andalusia: 'Andalucía',
    Aragon: 'Aragón',
    'Balearic Islands': 'Islas Baleares',
    'Basque Country': 'País Vasco',
    'Canary Islands': 'Canarias',
    'Castille and León': 'Castilla y León',
    'Castille-La Mancha': 'Castilla-La Mancha',
    Catalonia: 'Cataluña',
    Navarre: 'Navarra',
  },
};

/** Parses `Name=alias,Name=alias`, which keeps the long lists short. */
function parseAliases(text: string): Record<string, string> {
  return Object.fromEntries(text.split(',').map(pair => pair.trim().split('=')));
}

/** How an address writes a region. GeoNames' own region code serves in the United States. */
const REGION_ALIASES: Record<string, Record<string, string>> = {
  AU: parseAliases(`
    Australian Capital Territory=ACT, New South Wales=NSW, Northern Territory=NT, Queensland=QLD,
    South Australia=SA, Western Australia=WA`),
  CA: parseAliases(`
    Alberta=AB, British Columbia=BC, Manitoba=MB, New Brunswick=NB, Newfoundland and Labrador=NL,
    Northwest Territories=NT, Nova Scotia=NS, Nunavut=NU, Ontario=ON, Prince Edward Island=PE,
    Quebec=QC, Saskatchewan=SK, Yukon=YT`),
  DE: parseAliases('Baden-Wurttemberg=BW, North Rhine-Westphalia=NRW, Rheinland-Pfalz=RLP'),
  JP: parseAliases(`
    Aichi=愛知県, Akita=秋田県, Aomori=青森県, Chiba=千葉県, Ehime=愛媛県, Fukui=福井県,
    Fukuoka=福岡県, Fukushima=福島県, Gifu=岐阜県, Gunma=群馬県, Hiroshima=広島県, Hokkaido=北海道,
    Hyōgo=兵庫県, Ibaraki=茨城県, Ishikawa=石川県, Iwate=岩手県, Kagawa=香川県, Kagoshima=鹿児島県,
    Kanagawa=神奈川県, Kochi=高知県, Kumamoto=熊本県, Kyoto=京都府, Mie=三重県, Miyagi=宮城県,
    Miyazaki=宮崎県, Nagano=長野県, Nagasaki=長崎県, Nara=奈良県, Niigata=新潟県, Oita=大分県,
    Okayama=岡山県, Okinawa=沖縄県, Osaka=大阪府, Saga=佐賀県, Saitama=埼玉県, Shiga=滋賀県,
    Shimane=島根県, Shizuoka=静岡県, Tochigi=栃木県, Tokushima=徳島県, Tokyo=東京都, Tottori=鳥取県,
    Toyama=富山県, Wakayama=和歌山県, Yamagata=山形県, Yamaguchi=山口県, Yamanashi=山梨県`),
};

/** Tokyo's 23 wards, by the GeoNames town in each. Seven have no town of their own name. */
const TOKYO_WARD_NAMES: Record<string, string[]> = {
  Adachi: ['足立区'],
  Arakawa: ['荒川区'],
  Chiyoda: ['千代田区'],
  Chūō: ['中央区'],
  Edogawe: ['江戸川区', 'Edogawa'],
  Futaba: ['品川区', 'Shinagawa'],
  Ikebukuro: ['豊島区', 'Toshima'],
  Itabashi: ['板橋区'],
  Katsushika: ['葛飾区'],
  Kita: ['北区'],
  Meguro: ['目黒区'],
  'Minato City': ['港区'],
  Nakano: ['中野区'],
  Ogikubo: ['杉並区', 'Suginami'],
  Ōta: ['大田区'],
  Ōtsuka: ['文京区', 'Bunkyō'],
  Sakuradai: ['練馬区', 'Nerima'],
  Setagaya: ['世田谷区'],
  Shibuya: ['渋谷区'],
  Shinjuku: ['新宿区'],
  Sumida: ['墨田区'],
  Taito: ['台東区'],
  Tōyō: ['江東区', 'Kōtō'],
};

/** Returns the name to show, then the other names by which a search finds the region. */
export function listRegionNames(
  countryCode: string,
  regionCode: string,
  geoNamesName: string,
): [string, ...string[]] {
  const name = LOCAL_REGION_NAMES[countryCode]?.[geoNamesName] ?? geoNamesName;
  const alias = countryCode === 'US' ? regionCode : REGION_ALIASES[countryCode]?.[geoNamesName];
  return [name, ...[geoNamesName, alias ?? name].filter(otherName => otherName !== name)];
}

export function listWardNames({ countryCode, region, name }: SourceTown): string[] {
  return (countryCode === 'JP' && region === 'Tokyo' && TOKYO_WARD_NAMES[name]) || [];
}
