import express, { type Response, Router } from 'express';
import path from 'node:path';

import type { FixtureEnvironment } from '../environment';
import { buildLivePlaylist, MASTER_PLAYLIST, RECORDING_PLAYLIST } from './playlists';

/** Serves the streams of catalogue.tsv, except that of Canal Este, which returns 404. */
export function createChannelRouter(environment: FixtureEnvironment): Router {
  return Router()
    .use('/news', createStreamRouter('news', environment))
    .use('/harbour', createStreamRouter('harbour', environment));
}

function createStreamRouter(name: string, { getNow, startedAt }: FixtureEnvironment): Router {
  const serveSegments = express.static(path.join(__dirname, 'media', name), {
    setHeaders: (response) => response.setHeader('Content-Type', 'video/mp2t'),
  });
  return Router()
    .get('/master.m3u8', (_request, response) => sendPlaylist(response, MASTER_PLAYLIST))
    .get('/recording.m3u8', (_request, response) => sendPlaylist(response, RECORDING_PLAYLIST))
    .get('/live.m3u8', (_request, response) =>
      sendPlaylist(response, buildLivePlaylist(Math.abs(getNow() - startedAt))),
    )
    .use(serveSegments);
}

function sendPlaylist(response: Response, playlist: string): void {
  response.type('application/vnd.apple.mpegurl').set('Cache-Control', 'no-store').send(playlist);
}
