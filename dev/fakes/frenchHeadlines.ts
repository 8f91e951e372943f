import { listWordings } from '../fixture-server/news/wordings';

/** French for the top fixture headlines. `{a|b}` matches either alternative. */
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
  'Odesa grain exports resume {under air defence cover|as navy clears mines|as military guards port}':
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
  'Strait of Hormuz tanker insurance premiums jump':
    'Les primes d’assurance des pétroliers bondissent dans le détroit d’Ormuz',
  'Troops repel {armoured|ground} assault north of Kharkiv':
    'L’armée repousse un assaut au nord de Kharkiv',
  'Assault near Kharkiv repelled by {troops|defending troops}':
    'Un assaut repoussé près de Kharkiv',
  'Rebel offensive advances towards Goma {airport|outskirts}':
    'L’offensive rebelle progresse vers Goma',
  'Goma braces as rebel offensive {advances|gathers pace}':
    'Goma se prépare face à l’avancée des rebelles',
  'Army retakes {key|Nile} bridge in Khartoum fighting':
    'L’armée reprend un pont lors de combats à Khartoum',
  'Khartoum bridge retaken by army {units|after offensive}':
    'Un pont de Khartoum repris par l’armée',
  'Air defences down {40|dozens of} drones over Kyiv overnight':
    'Des dizaines de drones abattus dans la nuit au-dessus de Kyiv',
  'Kyiv air defences repel overnight drone {barrage|attack|raid}':
    'La défense aérienne de Kyiv repousse un raid nocturne de drones',
  'Ministers in Brussels adopt sanctions on {shadow fleet|60 shadow fleet} tankers':
    'À Bruxelles, les ministres sanctionnent la flotte fantôme',
  'Shadow fleet tankers face sanctions after Brussels {vote|meeting}':
    'Des pétroliers de la flotte fantôme sanctionnés à Bruxelles',
  'German parties seal coalition agreement {after weeks of talks|in Berlin}':
    'Les partis allemands concluent un accord de coalition',
  "Coalition agreement sealed by Germany's {three|governing} parties":
    'Accord de coalition conclu en Allemagne',
  'Police investigate suspected sabotage of Baltic Sea {data|telecoms} cable':
    'La police enquête sur le sabotage présumé d’un câble en mer Baltique',
  'Baltic Sea cable damage investigated as {suspected|possible} sabotage':
    'Câble endommagé en mer Baltique : la piste du sabotage',
  'Rotterdam dockworkers end strike after {wage|overnight wage} deal':
    'Les dockers de Rotterdam cessent la grève après un accord salarial',
  "Wage deal ends dockworkers' strike {in Rotterdam|at Rotterdam port}":
    'Un accord salarial met fin à la grève des dockers de Rotterdam',
  'Fire in a building': 'Incendie dans un bâtiment',
};

export const FRENCH_HEADLINES = new Map(
  Object.entries(FRENCH_BY_PATTERN).flatMap(([pattern, french]) =>
    listWordings([pattern]).map((english) => [english, french] as const),
  ),
);
