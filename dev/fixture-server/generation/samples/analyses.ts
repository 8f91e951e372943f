import type { SampleSentence } from './sampleSentence';

// prettier-ignore
export const ANALYSIS_AGREEMENTS: SampleSentence[] = [
  [/Odesa/, 'Sources agree that the port has reopened and grain is leaving Odesa again', 'Les sources concordent : le port a rouvert et les céréales quittent de nouveau Odessa'],
  [/Aegean Sea/, 'Sources agree that an earthquake in the Aegean Sea shook the Greek islands', 'Les sources concordent : un séisme en mer Égée a secoué les îles grecques'],
  [/nuclear monitoring/i, 'Sources agree that the Vienna talks ended with a new monitoring schedule', 'Les sources concordent : les pourparlers de Vienne ont abouti à un calendrier de contrôle'],
  [/Beirut/, 'Sources agree that the budget vote in Beirut now has a date', 'Les sources concordent : la date du vote du budget est fixée à Beyrouth'],
  [/Bosphorus traffic/, 'Sources agree that a tanker has stopped traffic in the Bosphorus', 'Les sources concordent : un pétrolier bloque le trafic dans le Bosphore'],
];

// prettier-ignore
export const ANALYSIS_DIFFERENCES: SampleSentence[] = [
  [/Odesa.*drone attack/, 'The early reports blame the closure on a drone attack', 'Les premiers articles attribuent la fermeture à une attaque de drones'],
  [/Odesa under naval escort/, 'Later ones add that the ships have a naval escort', 'Les suivants ajoutent que les navires sont sous escorte'],
  [/Magnitude 6\.1/, 'Only some give a magnitude, 6.1, and none reports casualties', 'Seules certaines donnent une magnitude, 6,1, et aucune ne signale de victimes'],
  [/Inspectors agree/, 'Some credit the inspectors with the deal, and none says when visits begin', 'Certaines attribuent l’accord aux inspecteurs, et aucune ne dit quand les visites débuteront'],
  [/Beirut sets date/, 'Some stress how long the vote was delayed', 'Certaines insistent sur le retard pris par le vote'],
  [/Beirut budget vote gets/, 'Others credit talks, but differ on who held them', 'D’autres évoquent des discussions, sans s’accorder sur leurs participants'],
  [/Rescue tugs/, 'Only some say that tugs have reached the ship, and none gives a cause', 'Seules certaines signalent l’arrivée de remorqueurs, et aucune ne donne de cause'],
];
