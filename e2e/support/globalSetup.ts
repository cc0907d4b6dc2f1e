import { startTemporaryServer } from '../../scripts/devServer';
import { startPreview } from './preview';

/** With PREVIEW_URL set, the tests use a running `npm run dev` and nothing is started. */
export default async function startServers() {
  if (process.env.PREVIEW_URL) {
    process.env.TEST_API_BASE_URL = process.env.API_BASE_URL ?? 'http://127.0.0.1:8080';
    return undefined;
  }

  const server = await startTemporaryServer();
  const preview = await startPreview(server.apiBaseUrl).catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });
  process.env.TEST_API_BASE_URL = server.apiBaseUrl;
  process.env.PREVIEW_URL = preview.previewUrl;

  return async function stopServers() {
    preview.stop();
    await server.stop();
  };
}
