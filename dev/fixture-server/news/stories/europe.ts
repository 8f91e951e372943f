import type { StoryScript } from '../wordings';

export const EUROPE: StoryScript[] = [
  [
    'conflict',
    'Air defences down {40|dozens of} drones over Kyiv overnight',
    'Kyiv air defences repel overnight drone {barrage|attack|raid}',
  ],
  [
    'sanctions',
    'Ministers in Brussels adopt sanctions on {shadow fleet|60 shadow fleet} tankers',
    'Shadow fleet tankers face sanctions after Brussels {vote|meeting}',
  ],
  [
    'politics',
    'German parties seal coalition agreement {after weeks of talks|in Berlin}',
    "Coalition agreement sealed by Germany's {three|governing} parties",
  ],
  [
    'security',
    'Police investigate suspected sabotage of Baltic Sea {data|telecoms} cable',
    'Baltic Sea cable damage investigated as {suspected|possible} sabotage',
  ],
  [
    'business',
    'Rotterdam dockworkers end strike after {wage|overnight wage} deal',
    "Wage deal ends dockworkers' strike {in Rotterdam|at Rotterdam port}",
  ],
  [
    'nuclear',
    'France extends life of {20|its older} nuclear reactors',
    'French regulator backs longer life for nuclear reactors',
  ],
  [
    'scitech',
    'Geneva physicists {observe|measure} rare particle decay',
    'Rare particle decay recorded by physicists in Geneva',
  ],
  [
    'entertainment',
    'Lost Baroque painting sets record at London art {auction|sale}',
    'London art auction record for lost Baroque painting',
  ],
  [
    'security',
    'Coastguard rescues {62|dozens of} people from boat in English Channel',
    'English Channel boat rescue launched by coastguard',
  ],
  [
    'nuclear',
    'Backup power line restored at Zaporizhzhia nuclear {plant|site}',
    'Zaporizhzhia nuclear plant regains backup power {line|supply}',
  ],
  [
    'sanctions',
    'Switzerland freezes {further|newly traced} assets under sanctions law',
    'Swiss regulator freezes more assets linked to sanctions',
  ],
  [
    'politics',
    'Romanian government survives {no-confidence|second no-confidence} vote',
    "No-confidence vote leaves Romania's government in office",
  ],
  [
    'business',
    "Spain's inflation falls to {three-year|surprise} low",
    'Spanish inflation falls as energy prices cool',
  ],
  [
    'entertainment',
    'Milan opera house opens season with {world|sold-out} premiere',
    'Premiere opens the opera season in Milan',
  ],
  [
    'nuclear',
    'Finland places first spent nuclear fuel in {deep|underground} repository',
    'Spent nuclear fuel enters Finnish repository',
  ],
  [
    'sanctions',
    'Cyprus fines {three|several} law firms for sanctions evasion',
    'Law firms in Cyprus fined over sanctions evasion',
  ],
  [
    'scitech',
    'Stockholm researchers unveil {sodium|low-cost sodium} battery breakthrough',
    'Sodium battery breakthrough claimed by Stockholm researchers',
  ],
  [
    'security',
    'Hackers steal {patient|millions of patient} records in Norway data breach',
    'Norwegian patient records exposed in data breach',
  ],
  [
    'scitech',
    'Fusion experiment in Oxford sets plasma {duration|endurance} record',
    'Oxford scientists claim plasma record in fusion experiment',
  ],
  [
    'entertainment',
    'Debut novelist {wins|takes} Edinburgh book prize',
    'Edinburgh book prize goes to debut novelist',
  ],
];

export const RUSSIA_CAUCASUS: StoryScript[] = [
  [
    'conflict',
    'Drone strike sets fuel depot ablaze in {Belgorod|Belgorod region}',
    'Belgorod fuel depot burns after {overnight|second} drone strike',
  ],
  [
    'politics',
    'Armenian parliament ratifies border {treaty|demarcation treaty}',
    "Border treaty ratified by Armenia's parliament {in close vote|after debate}",
  ],
  [
    'sanctions',
    'Sanctions delay payments for Russian {metal|steel and metal} exporters',
    'Russian metal exporters face payment delays under sanctions',
  ],
  [
    'business',
    "Russia's central bank raises key interest rate to {18%|two-year high}",
    'Interest rate raised again by Russian central bank',
  ],
  [
    'politics',
    'Thousands protest in Tbilisi against {media|draft media} law',
    'Tbilisi protest over media law draws thousands',
  ],
  [
    'nuclear',
    'Nuclear icebreaker leaves Murmansk for {sea|first} trials',
    'Trials of nuclear icebreaker under way off Murmansk',
  ],
  [
    'sanctions',
    'Russian airlines ground jets as sanctions {choke|limit} spare parts',
    'Sanctions on spare parts ground Russian jets',
  ],
  [
    'entertainment',
    'Teenager wins Baku chess {championship|tournament}',
    'Baku chess title won by unseeded teenager',
  ],
  [
    'security',
    'Avalanche traps {12|a dozen} road workers in Dagestan',
    'Rescuers dig for road workers trapped by Dagestan avalanche',
  ],
];
