import type { StoryScript } from '../wordings';

export const CENTRAL_ASIA: StoryScript[] = [
  [
    'nuclear',
    'Kazakhstan breaks ground on {first|lakeside} nuclear power plant',
    'Ground broken for Kazakh nuclear power {plant|station}',
  ],
  [
    'politics',
    "Kyrgyzstan's parliament votes to dissolve {itself|before early election}",
    'Kyrgyz parliament dissolved after vote',
  ],
  [
    'business',
    'Uzbekistan lists state gold miner in {record|landmark} share sale',
    'Share sale values Uzbek state gold miner at record',
  ],
  [
    'conflict',
    'Border troops clash with militants in {southern|remote} Tajikistan',
    'Tajik troops and militants clash on border',
  ],
  [
    'sanctions',
    'Kazakh banks tighten checks to avoid {secondary|Western} sanctions',
    "Sanctions risk prompts Kazakhstan's banks to tighten checks",
  ],
  [
    'scitech',
    'Scientists drill {record|300-metre} ice core from Tajikistan glacier',
    'Tajikistan glacier ice core drilled for climate study',
  ],
  [
    'entertainment',
    'Samarkand music festival returns with {70|record number of} ensembles',
    'Ensembles gather as music festival returns to Samarkand',
  ],
  [
    'security',
    'Rescuers free {18|all} miners trapped in Karaganda coal mine',
    'Trapped Karaganda coal miners brought out by rescuers',
  ],
];

export const SOUTH_ASIA: StoryScript[] = [
  [
    'politics',
    "India's parliament passes {data|landmark data} privacy bill",
    'Data privacy bill passed by Indian {parliament|lawmakers}',
  ],
  [
    'conflict',
    'Soldiers and militants exchange fire near Peshawar {checkpoint|army post}',
    'Militants fire on soldiers at Peshawar checkpoint',
  ],
  [
    'business',
    'Bangladesh garment exports {rise|climb} for sixth month',
    'Garment exports from Bangladesh rise {again|on strong orders}',
  ],
  [
    'security',
    'Landslide blocks main highway to Kathmandu, {stranding hundreds|rescuers say}',
    'Kathmandu highway blocked by landslide',
  ],
  [
    'scitech',
    'India tests crew capsule parachutes for {first|planned} space mission',
    'Indian space agency completes crew capsule parachute test',
  ],
  [
    'entertainment',
    'Last-ball six settles Colombo cricket {final|series}',
    'Colombo cricket thriller settled by last-ball six',
  ],
  [
    'nuclear',
    'Breeder nuclear reactor near Chennai {connects|is connected} to grid',
    'Chennai breeder reactor sends first nuclear power to grid',
  ],
  [
    'sanctions',
    'Aid groups win sanctions exemption for Afghanistan {relief|winter relief}',
    'Afghanistan aid gets sanctions exemption',
  ],
  [
    'business',
    "Sri Lanka's credit rating upgraded {after debt deal|as economy recovers}",
    'Credit rating upgrade boosts Sri Lankan bonds',
  ],
  [
    'security',
    'Factory fire injures {14|dozens of} workers in Lahore',
    'Workers injured in Lahore factory blaze',
  ],
  [
    'entertainment',
    'Mumbai film studio {restores|digitises} 300 classic musicals',
    'Classic film musicals preserved by Mumbai studio',
  ],
];

export const EAST_ASIA: StoryScript[] = [
  [
    'conflict',
    'Warships begin live-fire military drills in Taiwan Strait {at dawn|without notice}',
    'Live-fire military drills {under way|reported|staged} in Taiwan Strait',
  ],
  [
    'business',
    "Japan's central bank raises interest rates to {1.5%|30-year high}",
    'Japanese interest rates raised as {wages|prices} climb',
  ],
  [
    'politics',
    "South Korea's parliament passes pension reform {bill|package}",
    'Pension reform passed by South Korean {parliament|lawmakers}',
  ],
  [
    'nuclear',
    'Satellite images show activity at North Korean nuclear {reactor|site}',
    "Activity seen at North Korea's main nuclear {reactor|complex}",
  ],
  [
    'sanctions',
    'China puts export controls and sanctions on {12|a dozen} defence firms',
    'Defence firms hit by Chinese sanctions and export controls',
  ],
  [
    'scitech',
    'Taiwan chipmaker starts trial production of {1.4-nanometre|next-generation} semiconductors',
    'Semiconductor trial production starts at Taiwanese chipmaker',
  ],
  [
    'entertainment',
    "Animated film breaks Japan's box office {record|opening record}",
    'Japanese box office record broken by animated film',
  ],
  [
    'scitech',
    'Humanoid robots {complete|finish} factory trial in Shenzhen',
    'Shenzhen factory trial puts humanoid robots to work',
  ],
  [
    'nuclear',
    'Robot retrieves {melted|more melted} nuclear fuel at Fukushima',
    'Melted nuclear fuel sample retrieved from Fukushima reactor',
  ],
  [
    'conflict',
    'North Korea fires {two|short-range} ballistic missiles into sea',
    'Ballistic missiles fired by North Korea, military says',
  ],
  [
    'security',
    'Hong Kong police arrest {31|dozens} over deepfake fraud ring',
    'Deepfake fraud ring broken up by Hong Kong police',
  ],
  [
    'entertainment',
    "Pop group's Seoul reunion concert sells out in {minutes|record time}",
    'Seoul reunion concert sold out as pop fans queue online',
  ],
  [
    'politics',
    "Mongolia's prime minister resigns after {coalition|ruling coalition} splits",
    'Coalition split forces Mongolian prime minister to resign',
  ],
];

export const SOUTHEAST_ASIA: StoryScript[] = [
  [
    'conflict',
    'Airstrikes hit rebel-held town in {northern|eastern} Myanmar',
    'Myanmar military airstrikes target rebel-held {town|border town}',
  ],
  [
    'politics',
    'Thai court dissolves {main|largest} opposition party',
    "Opposition party dissolved by Thailand's {top|constitutional} court",
  ],
  [
    'business',
    "Vietnam's economy grows {7.4%|faster than forecast} on exports",
    'Exports help Vietnamese economy grow {again|at record pace}',
  ],
  [
    'security',
    'Armed robbers board {two|three} cargo ships in Strait of Malacca',
    'Cargo ships boarded by robbers in Strait of Malacca, police say',
  ],
  [
    'conflict',
    'Navy vessels in standoff near disputed South China Sea {shoal|reef}',
    'South China Sea standoff draws in more navy vessels',
  ],
  [
    'nuclear',
    'Philippines creates {independent|national} nuclear safety regulator',
    'Nuclear safety regulator created in the Philippines',
  ],
  [
    'sanctions',
    'Sanctions hit operators of Cambodia {scam|online scam} compounds',
    'Cambodian scam compound operators placed under sanctions',
  ],
  [
    'scitech',
    'Singapore researchers develop {ten-minute|rapid} dengue test',
    'Dengue test developed by Singapore scientists',
  ],
  [
    'entertainment',
    'Home pair wins Jakarta badminton {final|championship}',
    'Jakarta badminton title won by home pair',
  ],
  [
    'politics',
    "Malaysia's parliament backs term limit for {prime minister|future prime ministers}",
    'Term limit for Malaysian prime minister clears parliament',
  ],
  [
    'business',
    'Indonesia cuts nickel mining quota to {support|prop up} prices',
    'Nickel mining quota cut by Indonesia',
  ],
  [
    'nuclear',
    'Vietnam revives plan for {two|coastal} nuclear plants',
    'Nuclear plant plan revived by Vietnam',
  ],
  [
    'scitech',
    'Scientists date Laos cave fossils to {80,000|almost 80,000} years',
    'Laos cave fossils are 80,000 years old, scientists say',
  ],
];

export const OCEANIA: StoryScript[] = [
  [
    'scitech',
    'Scientists discover {30|dozens of} deep-sea species off New Zealand',
    'Deep-sea species discovered on New Zealand research voyage',
  ],
  [
    'entertainment',
    'Sydney sailing race won by {smallest|amateur} yacht in fleet',
    'Smallest yacht wins Sydney sailing race',
  ],
];
