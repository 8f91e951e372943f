import type { SampleSentence } from './sampleSentence';

/** The stories that each region's daily brief covers at any time of day. */
// prettier-ignore
export const BRIEF_EVENTS: SampleSentence[] = [
  [/Kyiv overnight|Kyiv air defences/, 'Air defences repelled an overnight drone raid on Kyiv', 'La défense aérienne a repoussé un raid nocturne de drones sur Kyiv'],
  [/shadow fleet/i, 'In Brussels, ministers adopted sanctions on shadow fleet tankers', 'À Bruxelles, les ministres ont sanctionné des pétroliers de la flotte fantôme'],
  [/coalition agreement/i, 'In Germany, the parties sealed a coalition agreement', 'En Allemagne, les partis ont conclu un accord de coalition'],
  [/Baltic Sea.*cable/, 'A damaged Baltic Sea cable is being investigated as sabotage', 'Une enquête pour sabotage vise un câble endommagé en mer Baltique'],

  [/stopgap budget/i, 'The Senate passed a stopgap budget that keeps the government open', 'Le Sénat a voté un budget provisoire qui évite la paralysie de l’État'],
  [/rates unchanged/, 'The central bank left interest rates where they were', 'La banque centrale a laissé ses taux inchangés'],
  [/Chicago hospitals/, 'In Chicago, a ransomware attack disrupted hospitals', 'À Chicago, un rançongiciel a perturbé des hôpitaux'],

  [/Panama Canal.*limit/, 'The Panama Canal cut its daily transits because of drought', 'Le canal de Panama a réduit les passages quotidiens en raison de la sécheresse'],
  [/Port-au-Prince fuel/, 'In Port-au-Prince, troops retook the fuel terminal', 'À Port-au-Prince, l’armée a repris le terminal pétrolier'],
  [/elects .*speaker/, 'A deadlock ended in Guatemala when congress elected a speaker', 'Au Guatemala, l’élection du président du Congrès a mis fin au blocage'],

  [/early general election/i, 'In Peru, lawmakers called an early general election', 'Au Pérou, les parlementaires ont convoqué des élections anticipées'],
  [/copper exports/, 'Chile exported more copper as demand reached a record', 'Le Chili a exporté davantage de cuivre, porté par une demande record'],
  [/Colombia.*rebels/, 'The ceasefire with rebels in Colombia was extended', 'Le cessez-le-feu avec les rebelles a été prolongé en Colombie'],

  [/Belgorod/, 'A drone strike set a fuel depot on fire in Belgorod', 'Une frappe de drone a incendié un dépôt de carburant à Belgorod'],
  [/Armenian parliament|Armenia's parliament/, 'In Armenia, parliament ratified the border treaty', 'En Arménie, le Parlement a ratifié le traité frontalier'],
  [/metal exporters/, 'Russian metal exporters are waiting longer for payments under sanctions', 'Les sanctions retardent les paiements dus aux exportateurs russes de métaux'],

  [/warship.*Red Sea/i, 'A warship shot down missiles over the Red Sea', 'Un navire de guerre a abattu des missiles au-dessus de la mer Rouge'],
  [/Muscat/, 'In Muscat, negotiators returned to the nuclear talks', 'À Mascate, les négociateurs ont repris les pourparlers sur le nucléaire'],
  [/Iranian petrochemical/, 'New sanctions were imposed on the Iranian petrochemical trade', 'De nouvelles sanctions frappent la pétrochimie iranienne'],
  [/Iraq.*cabinet/, 'In Iraq, parliament approved the cabinet', 'En Irak, le Parlement a investi le gouvernement'],

  [/militia.*Tripoli/, 'In Tripoli, rival militias fought near the airport', 'À Tripoli, des milices rivales se sont affrontées près de l’aéroport'],
  [/Suez Canal revenue/, 'Suez Canal revenue recovered as container ships came back', 'Le retour des porte-conteneurs a redressé les recettes du canal de Suez'],
  [/Tunisia.*local elections/, 'Tunisia set a date for its local elections', 'La Tunisie a fixé la date de ses élections locales'],

  [/Mali army|army base in .*Mali/, 'In Mali, militants attacked an army base', 'Au Mali, des combattants ont attaqué une base militaire'],
  [/Senegal.*parliament/, 'In Senegal, parliament voted to limit presidential powers', 'Au Sénégal, le Parlement a voté la limitation des pouvoirs présidentiels'],
  [/cocoa price|Cocoa farmers/, 'Ghana raised the price it pays cocoa farmers', 'Le Ghana a relevé le prix payé aux planteurs de cacao'],

  [/Somali.*troops capture/, 'In Somalia, troops took a town from militants', 'En Somalie, l’armée a repris une ville aux insurgés'],
  [/Kenya.*reshuffle/, 'The cabinet in Kenya was reshuffled after protests', 'Le gouvernement kényan a été remanié après des manifestations'],
  [/debt restructuring/i, 'Ethiopia signed a deal to restructure its debt', 'L’Éthiopie a signé un accord de restructuration de sa dette'],

  [/insurgents attack|attacked by insurgents/i, 'Insurgents attacked an army post in Mozambique', 'Des insurgés ont attaqué un poste militaire au Mozambique'],
  [/coalition agrees/, 'In South Africa, the coalition ended its standoff over the budget', 'En Afrique du Sud, la coalition s’est enfin entendue sur le budget'],
  [/Cape Town.*power/, 'The nuclear plant near Cape Town returned to full power', 'La centrale nucléaire proche du Cap a retrouvé sa pleine puissance'],

  [/Kazakh.*nuclear power/, 'Kazakhstan began building a nuclear power plant', 'Le Kazakhstan a lancé la construction d’une centrale nucléaire'],
  [/Tajik troops|militants in .*Tajikistan/, 'In Tajikistan, border troops clashed with militants', 'Au Tadjikistan, des gardes-frontières ont affronté des combattants'],
  [/Kyrgyz.*dissolve/, 'The parliament of Kyrgyzstan voted to dissolve itself', 'Le Parlement kirghiz a voté sa propre dissolution'],

  [/Peshawar/, 'Soldiers and militants exchanged fire near Peshawar', 'Des soldats et des combattants ont échangé des tirs près de Peshawar'],
  [/privacy bill/, 'In India, parliament passed a data privacy bill', 'En Inde, le Parlement a adopté une loi sur les données personnelles'],
  [/Kathmandu highway|highway to Kathmandu/, 'A landslide cut the main highway to Kathmandu', 'Un glissement de terrain a coupé la route principale vers Katmandou'],

  [/live-fire/i, 'Live-fire military drills began in the Taiwan Strait', 'Des exercices à tirs réels ont débuté dans le détroit de Taïwan'],
  [/activity.*North Korea/i, 'In North Korea, activity was seen at a nuclear site', 'En Corée du Nord, une activité a été observée sur un site nucléaire'],
  [/Japan.*interest rates/, 'Japan raised interest rates', 'Le Japon a relevé ses taux d’intérêt'],

  [/rebel-held/, 'Airstrikes hit a rebel-held town in Myanmar', 'Des frappes aériennes ont touché une ville rebelle en Birmanie'],
  [/Thai court|dissolved by Thailand/, 'In Thailand, a court dissolved an opposition party', 'En Thaïlande, la justice a dissous un parti d’opposition'],
  [/robbers.*Malacca/, 'Robbers boarded cargo ships in the Strait of Malacca', 'Des voleurs ont abordé des cargos dans le détroit de Malacca'],
];
