import { startTemporaryServer } from '../../scripts/devServer';

declare global {
  var stopTemporaryServer: () => Promise<void>;
}

export default async function startServer(): Promise<void> {
  const { apiBaseUrl, stop } = await startTemporaryServer();
  process.env.TEST_API_BASE_URL = apiBaseUrl;
  globalThis.stopTemporaryServer = stop;
}
