import { startPreviewServer } from './preview-server';

export default async function startServers() {
  const previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = previewServer.url;

  return () => previewServer.close();
}
