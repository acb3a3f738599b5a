import { type AppConfig, readBuildConfig } from '../src/config/appConfig';
import { DEV_PORTS } from './ports';

export function createDevConfig(hostname: string, apiPort: number = DEV_PORTS.api): AppConfig {
  const baseUrl = `http://${hostname}:${apiPort}`;
  return { ...readBuildConfig(), apiBaseUrl: baseUrl, linkBaseUrl: baseUrl };
}
