import { networkInterfaces } from 'node:os';

/** Interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|wg|tailscale)/;

/** This machine's IPv4 address on the local network, if it is on one. */
export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
