import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The client's rate-limit key: its IPv4 address, or its IPv6 /64, which one subscriber controls. */
export function getClientAddress({ ip }: FastifyRequest): string {
  // `ip` is undefined once the socket has closed, and a trusted proxy may forward any text.
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
