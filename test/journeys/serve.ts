import { serveApp } from '../../dev/browser';

export default async function serve() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
