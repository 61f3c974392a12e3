import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { StartProblem } from './start-problem';

/** Listens for a moment, and gives the port. Port 0 finds any free one. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export function portFromSetting(name: string, usual: number): Promise<number> {
  const port = process.env[name] || usual;
  return freePort(Number(port)).catch(() => {
    throw new StartProblem(
      `Port ${port} can't be used: end the program that has it, or set ${name} to a free port.`,
    );
  });
}

/** This computer's address on the local network, at which a phone can reach it. */
export function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((found) => found?.family === 'IPv4' && !found.internal)?.address ?? 'localhost'
  );
}
