/** HLS playlists over a short loop of segments. */
const SEGMENT_SECONDS = 4;
const LOOP_SEGMENT_COUNT = 6;
const WINDOW_SEGMENT_COUNT = 8;

const MEDIA_HEADER = ['#EXTM3U', '#EXT-X-VERSION:3', `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`];

export const MASTER_PLAYLIST = joinLines([
  '#EXTM3U',
  '#EXT-X-STREAM-INF:BANDWIDTH=300000,RESOLUTION=960x540,CODECS="avc1.4d401f,mp4a.40.2"',
  'live.m3u8',
]);

export const RECORDING_PLAYLIST = joinLines([
  ...MEDIA_HEADER,
  ...listSegmentLines(0, LOOP_SEGMENT_COUNT),
  '#EXT-X-ENDLIST',
]);

/** Returns the sliding window of a broadcast that has run for `elapsedMs`. */
export function buildLivePlaylist(elapsedMs: number): string {
  const firstSequence = Math.floor(elapsedMs / 1000 / SEGMENT_SECONDS);
  return joinLines([
    ...MEDIA_HEADER,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / LOOP_SEGMENT_COUNT)}`,
    ...listSegmentLines(firstSequence, WINDOW_SEGMENT_COUNT),
  ]);
}

function listSegmentLines(firstSequence: number, segmentCount: number): string[] {
  return Array.from({ length: segmentCount }, (_, offset) => {
    const sequence = firstSequence + offset;
    const fileIndex = sequence % LOOP_SEGMENT_COUNT;
    // Timestamps restart with the loop.
    const tags = fileIndex === 0 && offset > 0 ? ['#EXT-X-DISCONTINUITY'] : [];
    return [...tags, `#EXTINF:${SEGMENT_SECONDS}.0,`, `${fileIndex}.mpegts?sequence=${sequence}`];
  }).flat();
}

function joinLines(lines: string[]): string {
  return `${lines.join('\n')}\n`;
}
