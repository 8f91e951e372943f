/** Writes assets/geography from the public-domain Natural Earth outlines in world-atlas. */
import { writeFileSync } from 'node:fs';

import { readAtlas } from './outlines/atlas';
import { buildDottedWorld, buildGlobe, buildRegionThumbnails } from './outlines/illustrations';
import { buildLocatorTiles } from './outlines/locatorTiles';

function writeAsset(name: string, content: object): void {
  writeFileSync(`assets/geography/${name}.json`, `${JSON.stringify(content)}\n`);
}

const coarseAtlas = readAtlas('110m');

writeAsset('locatorTiles', buildLocatorTiles());
writeAsset('regions', buildRegionThumbnails(coarseAtlas));
writeAsset('globe', buildGlobe(coarseAtlas));
writeAsset('dottedWorld', buildDottedWorld(coarseAtlas));
