import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** A subscriber controls a whole /64 network, so the rest of an IPv6 address identifies nobody. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map(part => part.split(':'));
  const zeros = Array<string>(Math.max(IPV6_GROUP_COUNT - head.length - tail.length, 0)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_GROUP_COUNT / 2).join(':');
}

/**
 * Identifies the network of a request by a hash, from its X-Forwarded-For header. Only the last entry
 * counts: Google's front end appends it, and the caller can send the others. Null without the header.
 */
export function getNetworkId(forwardedFor: string | undefined): string | null {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  if (!address) return null;
  const network = isIPv6(address) ? getIpv6Prefix(address) : address;
  return createHash('sha256').update(network).digest('hex');
}
