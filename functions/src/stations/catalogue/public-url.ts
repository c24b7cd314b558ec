import { BlockList, isIPv4 } from 'node:net';

const MAX_URL_LENGTH = 1000;

const NON_PUBLIC_IPV4_SUBNETS: [string, number][] = [
  ['0.0.0.0', 8],
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['172.16.0.0', 12],
  ['192.0.0.0', 24],
  ['192.168.0.0', 16],
  ['198.18.0.0', 15],
  ['224.0.0.0', 3],
];
const nonPublicAddresses = new BlockList();
NON_PUBLIC_IPV4_SUBNETS.forEach(([address, prefix]) =>
  nonPublicAddresses.addSubnet(address, prefix),
);

/** Global unicast addresses, 2000::/3, as URL writes them. */
const PUBLIC_IPV6_PATTERN = /^\[[23][\da-f]{3}:/;
const LOCAL_DOMAIN_PATTERN = /\.(localhost|localdomain|local|lan|home|internal|arpa)$/;

/** `hostname` comes from URL, which has already converted forms such as 0x7f.1 to 127.0.0.1. */
function isPublicHostname(hostname: string): boolean {
  if (hostname.startsWith('[')) return PUBLIC_IPV6_PATTERN.test(hostname);
  if (isIPv4(hostname)) return !nonPublicAddresses.check(hostname);
  const domain = hostname.replace(/\.+$/, '');
  return domain.includes('.') && !LOCAL_DOMAIN_PATTERN.test(domain);
}

/** Returns null unless `text` is an http(s) URL of a public host, with no credentials. Makes no request. */
export function parsePublicUrl(text: string): URL | null {
  if (!URL.canParse(text)) return null;
  const url = new URL(text);
  const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
  const hasCredentials = url.username !== '' || url.password !== '';
  if (!isHttp || hasCredentials || url.href.length > MAX_URL_LENGTH) return null;
  return isPublicHostname(url.hostname) ? url : null;
}
