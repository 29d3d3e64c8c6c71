import getPort from 'get-port';
import { networkInterfaces } from 'node:os';

import { LOOPBACK_HOST } from './server-environment';

export type Ports = Awaited<ReturnType<typeof choosePorts>>;

/** Each port falls back to a free one when another program uses it. */
export async function choosePorts() {
  const choosePort = (port: number) => getPort({ port, host: LOOPBACK_HOST });
  return {
    api: await choosePort(8000),
    metro: await choosePort(8081),
    preview: await choosePort(8082),
    smtp: await choosePort(1025),
    inbox: await choosePort(1080),
  };
}

export function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection with an IPv4 address');
  return lanInterface.address;
}
