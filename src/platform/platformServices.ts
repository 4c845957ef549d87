import type { PlatformServices } from './types';

let platformServices: PlatformServices | undefined;

export function setPlatformServices(services: PlatformServices): void {
  platformServices = services;
}

export function getPlatformServices(): PlatformServices {
  if (!platformServices) throw new Error('getPlatformServices was called before createApp');
  return platformServices;
}
