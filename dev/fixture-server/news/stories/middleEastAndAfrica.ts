import type { StoryScript } from '../wordings';

export const MIDDLE_EAST: StoryScript[] = [
  [
    'conflict',
    'Warship shoots down {two|anti-ship} missiles over Red Sea',
    'Missiles shot down by warship escorting Red Sea {convoy|tankers|freighters}',
  ],
  [
    'politics',
    "Iraq's parliament approves {new|long-delayed} cabinet",
    'Iraqi cabinet approved by parliament {after months of talks|in night session}',
  ],
  [
    'nuclear',
    'Nuclear talks resume in Muscat {after two-month gap|with mediators}',
    'Negotiators in Muscat resume {indirect|technical} nuclear talks',
  ],
  [
    'sanctions',
    'Sanctions imposed on Iranian petrochemical {traders|brokers}',
    'Iranian petrochemical trade hit by {fresh|wider} sanctions',
  ],
  [
    'business',
    'Tanker insurance costs jump in Strait of Hormuz {shipping lanes|oil trade}',
    'Strait of Hormuz tanker insurance {prices|premiums} jump',
  ],
  [
    'sanctions',
    'Banking sanctions on Syria eased {to speed reconstruction|for a year}',
    'Syria welcomes easing of banking sanctions',
  ],
  [
    'conflict',
    "Yemen's warring sides exchange {300|hundreds of} prisoners of war",
    'Prisoners of war exchanged in Yemen under truce',
  ],
  [
    'scitech',
    'Abu Dhabi lab releases {open|open-source} Arabic AI model',
    'Arabic AI model released by Abu Dhabi researchers',
  ],
  [
    'entertainment',
    'Qualifier wins Doha tennis {final|title} in three sets',
    'Doha tennis final won by qualifier',
  ],
  [
    'business',
    'Saudi Arabia trims oil export prices for {spring|third month}',
    'Saudi oil export prices trimmed as demand slows',
  ],
  [
    'nuclear',
    "Fuel loading begins at Türkiye's {second|newest} nuclear reactor",
    'Turkish nuclear reactor begins loading fuel',
  ],
  [
    'security',
    'Police in Kuwait dismantle {drug|cross-border drug} smuggling ring',
    'Drug smuggling ring dismantled by Kuwaiti police',
  ],
  [
    'business',
    'Qatar signs {20-year|long-term} gas supply contract',
    'Gas supply contract signed by Qatari exporter',
  ],
];

export const NORTH_AFRICA: StoryScript[] = [
  [
    'business',
    'Suez Canal revenue recovers as container {lines|ships} return',
    'Container traffic drives Suez Canal revenue {recovery|rebound}',
  ],
  [
    'conflict',
    "Rival militias clash near {airport|main airport} in Libya's Tripoli",
    'Libya: militia clashes reach Tripoli airport {road|district}',
  ],
  [
    'politics',
    'Tunisia sets date for {local|delayed local} elections',
    'Date fixed for Tunisian local elections',
  ],
  [
    'scitech',
    'Researchers in Morocco test {solar|low-cost solar} desalination technology',
    'Solar desalination technology tested in Morocco',
  ],
  [
    'nuclear',
    'Egypt installs reactor vessel at {first|coastal} nuclear plant',
    'Reactor vessel installed at Egyptian nuclear plant',
  ],
  [
    'sanctions',
    'Libya arms embargo renewed {for a year|with tighter sanctions}',
    'Arms embargo and sanctions on Libya renewed',
  ],
  [
    'entertainment',
    "Marrakesh film festival honours {desert|first-time director's desert} documentary",
    'Desert documentary honoured at Marrakesh film festival',
  ],
  [
    'security',
    'Flash floods force {overnight|mass} evacuations in Algiers',
    'Algiers districts evacuated after flash floods',
  ],
];

export const WEST_CENTRAL_AFRICA: StoryScript[] = [
  [
    'conflict',
    'Mali army repels militant attack on {northern|desert} base',
    'Militants attack army base in {northern|central} Mali',
  ],
  [
    'politics',
    "Senegal's parliament votes to limit presidential {powers|decree powers}",
    'Presidential powers limited in Senegalese parliament vote',
  ],
  [
    'business',
    'Ghana raises cocoa price for farmers {by a fifth|before harvest}',
    'Cocoa farmers in Ghana get price {rise|increase}',
  ],
  [
    'security',
    'Police rescue {27|dozens of} kidnapped students in Nigeria',
    'Kidnapped Nigerian students rescued in police {raid|operation}',
  ],
  [
    'sanctions',
    'Regional bloc lifts {trade|remaining} sanctions on Niger',
    'Niger sanctions lifted by regional bloc',
  ],
  [
    'nuclear',
    'Ghana shortlists {two|coastal} sites for first nuclear plant',
    "Sites shortlisted for Ghana's first nuclear plant",
  ],
  [
    'entertainment',
    'Lagos music awards {crown|celebrate} breakout Afrobeats singer',
    'Breakout Afrobeats singer sweeps Lagos music awards',
  ],
  [
    'scitech',
    'Malaria vaccine trial in Burkina Faso shows {lasting|high} protection',
    'Scientists hail Burkina Faso malaria vaccine trial',
  ],
  [
    'sanctions',
    'Sanctions target {coltan|illegal coltan} smugglers in DR Congo',
    'DR Congo coltan smugglers placed under sanctions',
  ],
  [
    'scitech',
    'Undersea internet cable {lands|comes ashore} in Liberia',
    'Liberia gets second undersea internet cable',
  ],
  [
    'sanctions',
    'Guinea junta leaders face travel {sanctions|and banking sanctions}',
    'Travel sanctions placed on junta leaders in Guinea',
  ],
];

export const EAST_AFRICA: StoryScript[] = [
  [
    'conflict',
    'Somali troops capture {coastal|strategic} town from militants',
    "Militants driven out as Somalia's troops capture town",
  ],
  [
    'politics',
    "Kenya's president reshuffles cabinet after {tax|weeks of} protests",
    'Kenyan cabinet reshuffled in response to {protests|tax protests}',
  ],
  [
    'business',
    'Ethiopia signs debt restructuring deal with {bondholders|creditors}',
    'Debt restructuring deal signed by Ethiopia',
  ],
  [
    'scitech',
    'Rwanda launches {first|its own} crop-monitoring satellite',
    'Crop-monitoring satellite launched for Rwanda',
  ],
  [
    'sanctions',
    'Sanctions on South Sudan commanders extended {by a year|until winter}',
    'South Sudan commanders stay under extended sanctions',
  ],
  [
    'nuclear',
    'Uganda signs {uranium|first uranium} exploration deal for nuclear programme',
    "Uranium exploration deal advances Uganda's nuclear plans",
  ],
  [
    'entertainment',
    'Nairobi to host world cross-country athletics {championships|finals}',
    'World cross-country athletics championships awarded to Nairobi',
  ],
  [
    'security',
    'Pirates hijack {fishing|foreign fishing} vessel in Gulf of Aden',
    'Fishing vessel hijacked by Gulf of Aden pirates',
  ],
  [
    'conflict',
    'Naval forces destroy {explosive|armed} drone boat near Bab el-Mandeb',
    'Drone boat destroyed by navy in Bab el-Mandeb',
  ],
];

export const SOUTHERN_AFRICA: StoryScript[] = [
  [
    'politics',
    "South Africa's coalition agrees {budget|revised budget} after standoff",
    'Budget standoff ends as South African coalition agrees {terms|compromise}',
  ],
  [
    'conflict',
    'Insurgents attack army post in {northern|north-eastern} Mozambique',
    'Mozambique army post attacked by insurgents',
  ],
  [
    'business',
    'Zambia copper mine wins {$2bn|record} investment',
    'Investors commit to Zambian copper mine expansion',
  ],
  [
    'nuclear',
    'Cape Town nuclear plant returns to {full|maximum} power',
    'Nuclear plant near Cape Town back at full power',
  ],
  [
    'sanctions',
    "Sanctions on Zimbabwe's state {arms|defence} company lifted",
    'Zimbabwe state company has sanctions lifted',
  ],
  [
    'scitech',
    'Namibia radio telescope maps {a million|thousands of} distant galaxies',
    'Distant galaxies mapped by radio telescope in Namibia',
  ],
  [
    'entertainment',
    'Late try decides Durban rugby {final|cup final}',
    'Durban rugby final decided by late try',
  ],
  [
    'business',
    'Shipping traffic around Cape of Good Hope {doubles|nearly doubles} in a year',
    'Cape of Good Hope shipping traffic has doubled, freight data shows',
  ],
  [
    'security',
    'Cyclone floods {coastal|dozens of} villages in Madagascar',
    'Madagascar villages flooded as cyclone makes landfall',
  ],
];
