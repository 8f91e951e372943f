import type { StoryScript } from '../wordings';

const TEMPLATES: StoryScript[] = [
  [
    'security',
    'Cyberattack disrupts CITY airport {check-in|baggage} systems',
    'CITY airport systems disrupted by cyberattack',
  ],
  [
    'politics',
    'Thousands {march|rally} in CITY over election law',
    'Election law protest draws thousands in CITY',
  ],
  [
    'business',
    'CITY stock exchange halts trading after {outage|technical fault}',
    'Trading halted on CITY stock exchange',
  ],
  [
    'scitech',
    'CITY university switches on {AI|research} supercomputer',
    'Supercomputer switched on at CITY university',
  ],
  [
    'entertainment',
    'Restored silent film {premieres|has premiere} in CITY',
    'CITY cinema hosts premiere of restored silent film',
  ],
  [
    'sanctions',
    'CITY freight broker {charged|indicted} over sanctions evasion',
    'Sanctions evasion case names CITY freight broker',
  ],
  [
    'nuclear',
    'Nuclear safety inspectors {arrive|land} in CITY for review',
    'CITY hosts nuclear safety review by inspectors',
  ],
  [
    'conflict',
    'Army chiefs meet in CITY to plan {joint|large} military drills',
    'Military drills planned as army chiefs meet in CITY',
  ],
  [
    'security',
    'Firefighters contain {warehouse|chemical warehouse} blaze in CITY',
    'CITY warehouse fire contained by firefighters',
  ],
  [
    'politics',
    'CITY mayor resigns over {procurement|contracts} scandal',
    'Scandal forces mayor of CITY to resign',
  ],
  [
    'business',
    'CITY transport workers accept {pay|improved pay} offer',
    'Pay offer accepted by CITY transport union',
  ],
  [
    'scitech',
    'Driverless bus technology trial {begins|starts} in CITY',
    'CITY begins trial of driverless bus technology',
  ],
  [
    'entertainment',
    'Record crowd {attends|fills stadium for} CITY football derby',
    'CITY football derby played before record crowd',
  ],
  [
    'security',
    'CITY police recover {stolen|looted} museum jewels',
    'Museum jewels recovered in CITY police raid',
  ],
  [
    'politics',
    'Foreign ministers {gather|arrive} in CITY for migration summit',
    'CITY migration summit brings foreign ministers together',
  ],
  [
    'business',
    'Carmaker to invest in {battery|electric van} factory near CITY',
    'CITY factory secures carmaker investment',
  ],
  [
    'scitech',
    'CITY scientists map {rare|inherited} heart disease gene',
    'Heart disease gene mapped by scientists in CITY',
  ],
];

const CITIES = `Lisbon, Nairobi, Osaka, Bogotá, Warsaw, Mumbai, Vancouver, Casablanca, Manila, Oslo,
  Lima, Accra, Tashkent, Madrid, Bangkok, Denver, Amman, Johannesburg, Prague, Busan, Mexico City,
  Dhaka, Copenhagen, Dakar, Kuala Lumpur, Buenos Aires, Dublin, Cairo, Taipei, Atlanta, Yerevan,
  Karachi, Helsinki, Lusaka, Hanoi, São Paulo, Munich, Dubai, Shanghai, Montreal, Almaty, Kampala,
  Budapest, Quito, Riyadh, Abidjan, Seattle, Naples, Tunis, Bengaluru, Zagreb, Luanda,
  Amsterdam`.split(/,\s+/);

/** The list lengths are coprime, so a story repeats only after every pairing has been used. */
export function buildLiveStory(slot: number): StoryScript {
  const [category, ...patterns] = TEMPLATES[slot % TEMPLATES.length]!;
  const city = CITIES[slot % CITIES.length]!;
  return [category, ...patterns.map((pattern) => pattern.replace('CITY', city))];
}
