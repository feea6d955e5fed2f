import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The number of users behind one carrier NAT that the per-address limits allow for. */
export const USERS_PER_ADDRESS = 1000;

/** Some proxies forward `192.0.2.1:443` or `[2001:db8::1]:443`. */
const removePort = (address: string) =>
  address.replace(/^([\d.]+):\d+$/, '$1').replace(/^\[(.+)\](:\d+)?$/, '$1');

/** The client's rate-limit key: its IPv4 address, or its IPv6 /64, which one subscriber controls. */
export function getClientAddress(request: FastifyRequest): string {
  // `ip` is undefined once the socket has closed, and a trusted proxy may forward any text.
  const ip = request.ip && removePort(request.ip);
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

/** Logs one warning per process, at the first `X-Forwarded-For` from an untrusted peer. */
export function addUntrustedProxyWarning(app: FastifyInstance) {
  let hasWarned = false;
  app.addHook('onRequest', async (request) => {
    // `ips` holds only the peer unless the peer is trusted.
    if (hasWarned || !request.headers['x-forwarded-for'] || request.ips?.length !== 1) return;
    hasWarned = true;
    request.log.warn('X-Forwarded-For ignored: the peer is not listed in TRUST_PROXY');
  });
}
