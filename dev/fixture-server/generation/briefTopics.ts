/** Sample commentary for the first topic that a fixture headline matches. */
export const BRIEF_TOPICS: [pattern: RegExp, matters: string, watch: string][] = [
  [
    /drone|missile|airstrike/i,
    'The attacks put further strain on air defences and on the sites they protect',
    'Officials have yet to publish a full assessment of the damage',
  ],
  [
    /sanction/i,
    'The sanctions raise costs for the shippers, insurers and banks involved',
    'The next test is how strictly the sanctions are enforced',
  ],
  [
    /troops|clash|militant|insurgent|drills/i,
    'The military activity raises the risk to civilians and to nearby supply routes',
    'Watch for reinforcements or a response from the other side',
  ],
  [
    /coalition|cabinet/i,
    'The new government ends a deadlock that had held up spending decisions',
    'The first budget vote will show how stable its majority is',
  ],
  [
    /talks|ceasefire|treaty/i,
    'The diplomacy lowers the immediate risk of escalation',
    'Both sides still have to agree on how compliance is checked',
  ],
  [
    /parliament|senate|congress|election|court/i,
    'The decision shifts the balance between government and opposition',
    'The opposition has yet to say whether it will challenge the result',
  ],
  [
    /sabotage|ransomware/i,
    'The incident shows how exposed critical infrastructure remains',
    'The investigation has not yet named a suspect',
  ],
  [
    /canal|strait/i,
    'Any change on this route feeds quickly into freight rates',
    'The next transit figures will show whether shipping lines reroute',
  ],
  [
    /bank|export|econom|debt|price/i,
    'The economic news affects borrowing costs and household budgets',
    'The next monthly figures will show whether the trend holds',
  ],
  [
    /nuclear/i,
    'The activity bears on both energy supply and nuclear oversight',
    'The next report from inspectors should give an independent view',
  ],
];
