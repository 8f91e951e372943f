import type { ChannelSummary, RegionId } from '@/adapters/api/generated/types.gen';

const MAX_MONOGRAM_LENGTH = 4;

export function isRecording(channel: ChannelSummary): boolean {
  return channel.isLive === false;
}

export function isOnAir(channel: ChannelSummary): boolean {
  return channel.active && !isRecording(channel);
}

export function sortFollowedFirst(regionIds: RegionId[], followedIds: RegionId[]): RegionId[] {
  return [...new Set([...followedIds, ...regionIds])];
}

/** Returns the channels of `regionId` in catalogue order, with those that are off air last. */
export function listRegionChannels(
  channels: ChannelSummary[],
  regionId: RegionId,
): ChannelSummary[] {
  const regionChannels = channels.filter((channel) => channel.regionId === regionId);
  return [
    ...regionChannels.filter((channel) => channel.active),
    ...regionChannels.filter((channel) => !channel.active),
  ];
}

/** Returns "MI" for "Meridian Info", "N24" for "Northline 24" and "ABC" for "ABC News". */
export function getMonogram(name: string): string {
  const tokens = name.match(/\d+|[^\s\d,./-]+/g) ?? [];
  const [firstToken = ''] = tokens;
  const isAcronym = /^[A-Z]{2,4}$/.test(firstToken);
  if (isAcronym) return firstToken;

  const parts = tokens.slice(0, 2).map((token) => (/^\d/.test(token) ? token : [...token][0]));
  return parts.join('').toUpperCase().slice(0, MAX_MONOGRAM_LENGTH);
}
