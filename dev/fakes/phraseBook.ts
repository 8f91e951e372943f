import { listWordings } from '../fixture-server/news/wordings';

/** French for the top fixture headlines and the Europe brief. `{a|b}` matches either word. */
const FRENCH_BY_PATTERN = {
  'Odesa port reopens and grain exports resume after drone attack':
    'Le port d’Odessa rouvre et les exportations de céréales reprennent après une attaque de drones',
  'Grain exports resume at Odesa after drone attack closure':
    'Les exportations de céréales reprennent à Odessa après une attaque de drones',
  'Odesa grain shipments restart two days after drone attack':
    'À Odessa, les expéditions de céréales redémarrent deux jours après l’attaque',
  'Grain exports resume from Odesa after {two-day|48-hour|wartime} port closure':
    'Les exportations de céréales reprennent à Odessa après la fermeture du port',
  '{Ships|Freighters|Convoys} leave Odesa under naval escort as grain exports resume':
    'Des cargos de céréales quittent Odessa sous escorte navale',
  'Odesa resumes grain exports as {navy|military|air defence} guards port':
    'Odessa reprend ses exportations de céréales sous protection militaire',
  'Strong earthquake in Aegean Sea shakes Greek {islands|island resorts}':
    'Un fort séisme en mer Égée secoue les îles grecques',
  'Magnitude 6.1 earthquake hits Aegean Sea {near|off} Greek islands':
    'Séisme de magnitude 6,1 en mer Égée, près des îles grecques',
  'Greek islands {rattled|jolted|shaken} by Aegean Sea quake':
    'Les îles grecques secouées par un séisme en mer Égée',
  'Inspectors agree new nuclear monitoring {schedule|plan|timetable} after Vienna talks':
    'Les inspecteurs fixent à Vienne un nouveau calendrier de contrôle nucléaire',
  'Vienna talks {produce|yield|deliver} nuclear monitoring schedule':
    'Les pourparlers de Vienne aboutissent à un calendrier de contrôle nucléaire',
  'Nuclear monitoring schedule agreed {in Vienna|at Vienna meeting|by Vienna envoys}':
    'Accord à Vienne sur un calendrier de contrôle nucléaire',
  'Parliament in Beirut sets date for {delayed|long-delayed} budget vote':
    'À Beyrouth, le Parlement fixe la date du vote sur le budget',
  'Beirut budget vote gets a date after {parliament|cabinet|party} talks':
    'Le vote du budget a une date après des discussions à Beyrouth',
  'Date set for {delayed|overdue} budget vote in Beirut':
    'La date du vote sur le budget enfin fixée à Beyrouth',
  'Bosphorus traffic halted after {tanker|oil tanker} accident':
    'Trafic interrompu dans le Bosphore après l’accident d’un pétrolier',
  'Rescue tugs reach tanker as Bosphorus traffic is {halted|suspended}':
    'Des remorqueurs rejoignent le pétrolier qui bloque le Bosphore',
  'Tanker accident halts Bosphorus traffic, {coastguard says|rescuers say}':
    'Un accident de pétrolier bloque le Bosphore, selon les secours',
  'Missile strike cuts power across {Kharkiv|much of Kharkiv}':
    'Une frappe de missile prive Kharkiv d’électricité',
  'Kharkiv power grid damaged in {overnight|dawn|fresh} missile strike':
    'Le réseau électrique de Kharkiv endommagé par une frappe de missile',
  'US sanctions shipping network over illicit oil sales':
    'Washington sanctionne un réseau maritime pour ventes illicites de pétrole',
  "Wage deal ends dockworkers' strike at Rotterdam port":
    'Un accord salarial met fin à la grève des dockers de Rotterdam',
  'Strait of Hormuz tanker insurance premiums jump':
    'Les primes d’assurance des pétroliers bondissent dans le détroit d’Ormuz',
  'Rebel offensive advances towards Goma outskirts':
    'L’offensive rebelle progresse vers les abords de Goma',
  'Khartoum bridge retaken by army after offensive':
    'L’armée reprend un pont de Khartoum après une offensive',
  'Assault near Kharkiv repelled by defending troops': 'Un assaut repoussé près de Kharkiv',
  'Kyiv air defences repel overnight drone raid':
    'La défense aérienne de Kyiv repousse un raid nocturne de drones',
  'Shadow fleet tankers face sanctions after Brussels meeting':
    'Des pétroliers de la flotte fantôme sont sanctionnés après une réunion à Bruxelles',
  'Finland places first spent nuclear fuel in underground repository':
    'La Finlande enfouit son premier combustible nucléaire usé',
  'Cyprus fines several law firms for sanctions evasion':
    'Chypre condamne plusieurs cabinets d’avocats pour contournement des sanctions',
  'The attacks put further strain on air defences and on the sites they protect':
    'Les attaques éprouvent davantage la défense aérienne et les sites qu’elle protège',
  'The sanctions raise costs for the shippers, insurers and banks involved':
    'Les sanctions alourdissent les coûts des armateurs, assureurs et banques concernés',
  'Officials have yet to publish a full assessment of the damage':
    'Les autorités n’ont pas encore publié de bilan complet des dégâts',
  'The next test is how strictly the sanctions are enforced':
    'Reste à voir avec quelle rigueur les sanctions seront appliquées',
  'Fire in a building': 'Incendie dans un bâtiment',
};

export const FRENCH_PHRASES = new Map(
  Object.entries(FRENCH_BY_PATTERN).flatMap(([pattern, french]) =>
    listWordings([pattern]).map((english) => [english, french] as const),
  ),
);
