import type { StoryScript } from '../wordings';

export const NORTH_AMERICA: StoryScript[] = [
  [
    'politics',
    'US Senate passes stopgap budget {hours before deadline|to avert shutdown}',
    'Stopgap budget clears US Senate {in late vote|after long debate|with votes to spare}',
  ],
  [
    'business',
    'US central bank leaves interest rates unchanged {again|for third meeting}',
    'Interest rates unchanged as US central bank {urges patience|waits for data}',
  ],
  [
    'scitech',
    'Lunar cargo lander launches from Florida {at dawn|on second attempt}',
    'Rocket launches lunar cargo lander from Florida {coast|spaceport}',
  ],
  [
    'security',
    'Ransomware attack disrupts {four|several} Chicago hospitals',
    'Chicago hospitals divert ambulances after ransomware attack',
  ],
  [
    'sanctions',
    'US sanctions shipping network over {oil smuggling|illicit oil sales}',
    'Oil shipping network added to US sanctions {list|blacklist}',
  ],
  [
    'nuclear',
    'Ontario licenses {first|its first grid-scale} small modular nuclear reactor',
    'Small modular nuclear reactor gets Ontario licence',
  ],
  [
    'entertainment',
    'Low-budget drama wins top prize at Toronto film {festival|awards}',
    'Toronto film prize goes to low-budget drama',
  ],
  [
    'entertainment',
    'Los Angeles studios and screenwriters sign {three-year|tentative} film contract',
    'Screenwriters sign film contract with Los Angeles studios',
  ],
  [
    'scitech',
    'Boston researchers {unveil|demonstrate} error-correcting quantum chip',
    'Error-correcting quantum chip built by Boston researchers',
  ],
  [
    'politics',
    "Canada's parliament backs {electoral reform bill|bill on electoral reform}",
    'Electoral reform bill advances in Canadian parliament',
  ],
  [
    'nuclear',
    'Tennessee uranium enrichment plant {starts|begins trial} production',
    'Production under way at Tennessee uranium enrichment plant',
  ],
  [
    'sanctions',
    'Canada widens sanctions on drone {parts|component} suppliers',
    'Drone suppliers targeted as Canada widens sanctions',
  ],
  [
    'conflict',
    'Fighter jets intercept {two|long-range} bombers off Alaska',
    'Bombers intercepted off Alaska by air force fighter jets',
  ],
  [
    'entertainment',
    'Marathon course record broken in Houston {by debutant|despite rain}',
    'Houston marathon winner breaks course record',
  ],
  [
    'security',
    'Wildfire forces {canyon|overnight} evacuations near San Diego',
    'San Diego homes evacuated as wildfire spreads',
  ],
  [
    'business',
    'Detroit carmaker recalls {200,000|thousands of} pickup trucks',
    'Pickup trucks recalled by Detroit carmaker',
  ],
  [
    'politics',
    'Court orders new Ohio {election|congressional election} map',
    'Ohio election map must be redrawn, court orders',
  ],
];

export const CENTRAL_AMERICA_CARIBBEAN: StoryScript[] = [
  [
    'business',
    'Panama Canal limits daily shipping transits {as drought deepens|because of drought}',
    'Drought forces Panama Canal to limit {shipping|cargo} transits',
  ],
  [
    'conflict',
    'Troops retake Port-au-Prince fuel terminal {after heavy fighting|from armed groups}',
    'Port-au-Prince fuel terminal retaken by troops {overnight|in offensive}',
  ],
  [
    'politics',
    "Guatemala's congress elects {new|opposition} speaker after deadlock",
    'Deadlock ends as Guatemalan congress elects speaker',
  ],
  [
    'security',
    'Costa Rica police seize {four tonnes of|record haul of} cocaine at port',
    'Cocaine seized at Costa Rican port in police raid',
  ],
  [
    'sanctions',
    'Nicaragua gold exporters hit with {fresh|financial} sanctions',
    'Sanctions target Nicaraguan gold exporters',
  ],
  [
    'entertainment',
    'Havana jazz festival draws record {crowds|audience}',
    'Record turnout for jazz festival in Havana',
  ],
  [
    'scitech',
    'Scientists breed heat-tolerant coral {in Belize|on Belize reef}',
    'Heat-tolerant coral bred by Belize scientists',
  ],
  [
    'nuclear',
    'Jamaica commissions study of {small|floating} nuclear reactors',
    'Nuclear reactor study commissioned by Jamaican government',
  ],
];

export const SOUTH_AMERICA: StoryScript[] = [
  [
    'politics',
    "Peru's congress calls early general election {for spring|after protests}",
    'Early general election called by Peruvian {congress|lawmakers}',
  ],
  [
    'business',
    'Chile copper exports reach {record|all-time} high',
    'Record demand takes Chilean copper exports to {monthly|quarterly} high',
  ],
  [
    'conflict',
    'Colombia and rebels extend ceasefire {by six months|until summer}',
    'Ceasefire with Colombian rebels extended {after mediation|at last minute}',
  ],
  [
    'scitech',
    'Satellite data shows Brazil deforestation at {decade|ten-year} low',
    'Brazil deforestation at lowest in a decade, satellite study finds',
  ],
  [
    'security',
    'Police regain control of Guayaquil prison after {riot|overnight riot}',
    'Guayaquil prison riot ends as police regain control',
  ],
  [
    'nuclear',
    'Argentina completes {overhaul|year-long overhaul} of oldest nuclear reactor',
    "Overhaul of Argentina's oldest nuclear reactor is complete",
  ],
  [
    'sanctions',
    'Venezuela oil sanctions waiver renewed for {90 days|three months}',
    'Waiver on Venezuelan oil sanctions is renewed',
  ],
  [
    'entertainment',
    'Montevideo club wins continental football final {on penalties|in extra time}',
    'Continental football final won by Montevideo underdogs',
  ],
  [
    'scitech',
    'Chile telescope {spots|detects} water vapour on distant planet',
    'Astronomers in Chile find water vapour on distant planet',
  ],
  [
    'security',
    'Rescuers reach {remote|hillside} Bolivia village buried by landslide',
    'Landslide buries village in Bolivia as rescuers dig',
  ],
  [
    'politics',
    'Paraguay senate backs campaign finance {law|reform}',
    'Campaign finance bill clears Paraguayan senate',
  ],
];
