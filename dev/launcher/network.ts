import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Prefers 192.168.0.0/16, since VPNs and container bridges mostly use the other private ranges. */
export function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assignments) => assignments ?? [])
    .filter((assignment) => assignment.family === 'IPv4' && !assignment.internal)
    .map((assignment) => assignment.address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

export async function assertPortIsFree(port: number, serviceName: string): Promise<void> {
  // On macOS, a listener on one address does not conflict with a listener on the wildcard address.
  for (const host of [undefined, 'localhost', '127.0.0.1']) {
    const server = createServer().listen({ port, host });
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`Port ${port}, which ${serviceName} needs, is in use. Stop the process that listens on it.`);
    });
    await once(server.close(), 'close');
  }
}
