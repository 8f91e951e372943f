import type { StoryScript } from '../wordings';

/** The stories that lead the feed, and the surges of conflict coverage that become hotspots. */
export const FEATURED_STORIES: [ageMinutes: number, script: StoryScript][] = [
  [
    70,
    [
      'conflict',
      'Odesa port reopens and grain exports resume after drone attack',
      'Grain exports resume at Odesa after drone attack closure',
      'Odesa grain shipments restart two days after drone attack',
      'Odesa grain exports resume {under air defence cover|as navy clears mines|as military guards port}',
      '{Ships|Freighters|Convoys} leave Odesa under naval escort as grain exports resume',
      'Grain exports resume from Odesa after {wartime|48-hour|two-day} port closure',
    ],
  ],
  [
    38,
    [
      'security',
      'Strong earthquake in Aegean Sea shakes Greek {islands|island resorts}',
      'Magnitude 6.1 earthquake hits Aegean Sea {near|off} Greek islands',
      'Greek islands {rattled|jolted|shaken} by Aegean Sea quake',
    ],
  ],
  [
    62,
    [
      'nuclear',
      'Inspectors agree new nuclear monitoring {schedule|plan|timetable} after Vienna talks',
      'Vienna talks {produce|yield|deliver} nuclear monitoring schedule',
      'Nuclear monitoring schedule agreed {in Vienna|at Vienna meeting|by Vienna envoys}',
    ],
  ],
  [
    95,
    [
      'politics',
      'Parliament in Beirut sets date for {delayed|long-delayed} budget vote',
      'Beirut budget vote gets a date after {parliament|cabinet|party} talks',
      'Date set for {delayed|overdue} budget vote in Beirut',
    ],
  ],
  [
    140,
    [
      'security',
      'Bosphorus traffic halted after {tanker|oil tanker} accident',
      'Rescue tugs reach tanker as Bosphorus traffic is {halted|suspended}',
      'Tanker accident halts Bosphorus traffic, {coastguard says|rescuers say}',
    ],
  ],
  [
    110,
    [
      'conflict',
      'Missile strike cuts power across {Kharkiv|much of Kharkiv}',
      'Kharkiv power grid damaged in {overnight|dawn|fresh} missile strike',
    ],
  ],
  [
    260,
    [
      'conflict',
      'Troops repel {armoured|ground} assault north of Kharkiv',
      'Assault near Kharkiv repelled by {troops|defending troops}',
    ],
  ],
  [
    420,
    [
      'conflict',
      'Shelling forces evacuation of {five|frontline} villages near Kharkiv',
      'Kharkiv villages evacuated under artillery shelling',
    ],
  ],
  [
    610,
    [
      'conflict',
      'Glide bombs destroy Kharkiv {rail|freight rail} depot in air raid',
      'Kharkiv rail depot destroyed in air raid',
    ],
  ],
  [
    170,
    [
      'conflict',
      'Rebel offensive advances towards Goma {airport|outskirts}',
      'Goma braces as rebel offensive {advances|gathers pace}',
    ],
  ],
  [
    340,
    [
      'conflict',
      'Fighting near Goma displaces {20,000|thousands of} civilians',
      'Civilians displaced by fighting around Goma',
    ],
  ],
  [
    530,
    [
      'conflict',
      'Mortar fire hits {peacekeepers’|main peacekeeping} base in Goma',
      'Goma peacekeeping base under mortar fire, troops say',
    ],
  ],
  [
    210,
    [
      'conflict',
      'Army retakes {key|Nile} bridge in Khartoum fighting',
      'Khartoum bridge retaken by army {units|after offensive}',
    ],
  ],
  [
    380,
    [
      'conflict',
      'Artillery shelling hits {crowded|central} Khartoum market',
      'Khartoum market struck by artillery shells',
    ],
  ],
  [
    660,
    [
      'conflict',
      'Khartoum ceasefire collapses {within hours|as clashes spread}',
      'Clashes follow collapse of ceasefire in Khartoum',
    ],
  ],
];
