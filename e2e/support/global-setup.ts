import { startBackend } from './backend';
import { startPreviewServer } from './preview-server';

export default async function startServers() {
  const backend = await startBackend();
  const previewServer = await startPreviewServer(backend.apiUrl).catch(async (error) => {
    await backend.close();
    throw error;
  });
  process.env.PREVIEW_URL = previewServer.url;
  process.env.INBOX_URL = backend.inboxUrl;

  return async () => {
    previewServer.close();
    await backend.close();
  };
}
