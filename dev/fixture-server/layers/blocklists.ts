/** Blocklists in the formats of Spamhaus and Feodo Tracker, with reserved numbers and addresses. */
import { getUnixTime } from 'date-fns';

const FIRST_PRIVATE_ASN = 64_512;
const NETWORK_COUNTS = {
  US: 82,
  RU: 54,
  NL: 27,
  GB: 22,
  HK: 18,
  DE: 12,
  BG: 8,
  BR: 6,
  TR: 4,
  IN: 3,
};
const BOTNET_SERVERS = [
  ['US', 'QakBot'],
  ['US', 'Emotet'],
  ['NL', 'QakBot'],
  ['DE', 'Dridex'],
  ['SG', 'Emotet'],
];

export function buildNetworkList(now: number): string {
  const networks = Object.entries(NETWORK_COUNTS)
    .flatMap(([countryCode, count]) => Array<string>(count).fill(countryCode))
    .map((cc, index) => ({ asn: FIRST_PRIVATE_ASN + index, cc, asname: `EXAMPLE-${index}` }));
  const metadata = { type: 'metadata', timestamp: getUnixTime(now), records: networks.length };
  return [...networks, metadata].map((line) => JSON.stringify(line)).join('\n');
}

export function buildBotnetServers(now: number): object[] {
  return BOTNET_SERVERS.map(([country, malware], index) => ({
    ip_address: `192.0.2.${index + 1}`,
    port: 443,
    status: 'online',
    country,
    malware,
    last_online: new Date(now).toISOString().slice(0, 10),
  }));
}
