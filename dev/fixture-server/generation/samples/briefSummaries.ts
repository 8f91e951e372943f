import type { SampleSentence } from './sampleSentence';

// prettier-ignore
export const BRIEF_SUMMARIES: SampleSentence[] = [
  [/Kyiv overnight|Kyiv air defences/, 'Kyiv repels a drone raid as Brussels targets the shadow fleet', 'Kyiv repousse un raid de drones, Bruxelles vise la flotte fantôme'],
  [/stopgap budget/i, 'Senate averts a shutdown; interest rates stay on hold', 'Le Sénat évite la paralysie budgétaire, les taux restent inchangés'],
  [/Panama Canal.*limit/, 'Panama Canal rations transits as troops retake a fuel terminal', 'Le canal de Panama limite le transit, l’armée reprend un terminal pétrolier'],
  [/early general election/i, 'Peru heads for an early election; copper exports hit a high', 'Élections anticipées au Pérou, exportations de cuivre au plus haut'],
  [/Belgorod/, 'Belgorod fuel depot burns as a border treaty is ratified', 'Un dépôt brûle à Belgorod, un traité frontalier est ratifié'],
  [/warship.*Red Sea/i, 'Red Sea missiles intercepted as nuclear talks resume in Muscat', 'Missiles interceptés en mer Rouge, reprise des pourparlers à Mascate'],
  [/militia.*Tripoli/, 'Tripoli clashes reach the airport; Suez Canal revenue recovers', 'Combats près de l’aéroport de Tripoli, rebond des recettes de Suez'],
  [/Mali army|army base in .*Mali/, 'Mali base comes under attack; cocoa farmers get a raise', 'Une base attaquée au Mali, hausse du prix payé aux planteurs de cacao'],
  [/Somali.*troops capture/, 'Militants lose a town in Somalia as protests force a reshuffle', 'Une ville reprise en Somalie, un remaniement sous la pression de la rue'],
  [/insurgents attack|attacked by insurgents/i, 'Mozambique army post attacked; a budget standoff ends', 'Un poste militaire attaqué au Mozambique, fin d’un bras de fer budgétaire'],
  [/Kazakh.*nuclear power/, 'Kazakhstan starts a nuclear plant as border troops clash with militants', 'Le Kazakhstan lance une centrale nucléaire, accrochage à la frontière'],
  [/Peshawar/, 'Peshawar sees an exchange of fire as a privacy bill passes', 'Échange de tirs à Peshawar, adoption d’une loi sur les données'],
  [/live-fire/i, 'Live-fire drills begin in the Taiwan Strait; interest rates rise', 'Exercices à tirs réels dans le détroit de Taïwan, hausse des taux'],
  [/rebel-held/, 'Airstrikes hit Myanmar as a court dissolves an opposition party', 'Frappes aériennes en Birmanie, un parti d’opposition dissous'],
];
