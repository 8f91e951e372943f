export interface ServerPorts {
  api: number;
  fixtures: number;
}

export interface ServerUrls {
  apiUrl: string;
  fixtureUrl: string;
}

export const LOOPBACK_HOST = '127.0.0.1';

export const DEVELOPMENT_PORTS = { api: 8000, fixtures: 8001, metro: 8081, preview: 8082 };

export function buildServerUrls(host: string, ports: ServerPorts = DEVELOPMENT_PORTS): ServerUrls {
  return { apiUrl: `http://${host}:${ports.api}`, fixtureUrl: `http://${host}:${ports.fixtures}` };
}
