import type { SampleSentence } from './sampleSentence';

const TOPICS = {
  airAttack: /drone|missile|airstrike/i,
  sanctions: /sanction/i,
  fighting: /troops|clash|militant|insurgent|drills/i,
  government: /coalition|cabinet/i,
  diplomacy: /talks|ceasefire|treaty/i,
  legislation: /parliament|senate|congress|election|court/i,
  sabotage: /sabotage|ransomware/i,
  shipping: /canal|strait/i,
  economy: /bank|export|econom|debt|price/i,
  nuclear: /nuclear/i,
};

// prettier-ignore
export const BRIEF_CONSEQUENCES: SampleSentence[] = [
  [TOPICS.airAttack, 'Each attack drains air defences that are slow to restock', 'Chaque attaque épuise une défense aérienne longue à réapprovisionner'],
  [TOPICS.sanctions, 'The sanctions raise costs for shippers, insurers and banks', 'Les sanctions alourdissent les coûts des armateurs, des assureurs et des banques'],
  [TOPICS.fighting, 'The military activity puts civilians and supply routes at risk', 'Ces opérations menacent les civils et les voies d’approvisionnement'],
  [TOPICS.government, 'A settled government can take the spending decisions it had put off', 'Un gouvernement stabilisé peut prendre les décisions budgétaires en attente'],
  [TOPICS.diplomacy, 'The diplomacy lowers the immediate risk of escalation', 'La diplomatie réduit le risque immédiat d’escalade'],
  [TOPICS.legislation, 'The decision shifts the balance between government and opposition', 'La décision modifie l’équilibre entre le pouvoir et l’opposition'],
  [TOPICS.sabotage, 'The incident shows how exposed critical infrastructure remains', 'L’incident montre combien les infrastructures critiques restent exposées'],
  [TOPICS.shipping, 'Any change on this route feeds quickly into freight rates', 'Tout changement sur cette route se répercute vite sur le prix du fret'],
  [TOPICS.economy, 'The economic news bears on borrowing costs and household budgets', 'Ces annonces pèsent sur le coût du crédit et le budget des ménages'],
  [TOPICS.nuclear, 'The nuclear work bears on both energy supply and oversight', 'Ces activités nucléaires touchent à l’énergie comme au contrôle international'],
];

// prettier-ignore
export const BRIEF_OUTLOOKS: SampleSentence[] = [
  [TOPICS.airAttack, 'Officials have yet to publish a damage assessment', 'Les autorités n’ont pas encore publié de bilan des dégâts'],
  [TOPICS.sanctions, 'The next test is how strictly the sanctions are enforced', 'Reste à voir avec quelle rigueur les sanctions seront appliquées'],
  [TOPICS.fighting, 'Watch for reinforcements or a response from the other side', 'Des renforts ou une riposte du camp adverse sont à surveiller'],
  [TOPICS.government, 'The next budget vote will show how stable the majority is', 'Le prochain vote du budget dira si la majorité est solide'],
  [TOPICS.diplomacy, 'Both sides still have to agree on how compliance is checked', 'Les parties doivent encore s’entendre sur les modalités de contrôle'],
  [TOPICS.legislation, 'The opposition has yet to say whether it will challenge the result', 'L’opposition n’a pas encore dit si elle contestera le résultat'],
  [TOPICS.sabotage, 'The investigation has not yet named a suspect', 'L’enquête n’a pas encore désigné de suspect'],
  [TOPICS.shipping, 'The next transit figures will show whether shipping lines reroute', 'Les prochains chiffres du trafic diront si les armateurs changent de route'],
  [TOPICS.economy, 'The next monthly figures will show whether the trend holds', 'Les prochains chiffres mensuels diront si la tendance se confirme'],
  [TOPICS.nuclear, 'The next report from inspectors should give an independent view', 'Le prochain rapport des inspecteurs apportera un avis indépendant'],
];
