import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import type { Connect, Plugin } from 'vite';

/** `/<user>/<photo id>`, or `/<user>/` for all of a user's photos. */
const REQUEST_PATTERN = /^\/([^/]{1,200})\/([0-9a-f-]{36})?$/;

async function writeAtomically(filePath: string, request: IncomingMessage): Promise<void> {
  const stagingPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeFile(stagingPath, request);
  await rename(stagingPath, filePath);
}

/** An absent file is a 204, because a browser logs every 404 as an error. */
async function handleMediaRequest(
  rootDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [, userName, photoId] = REQUEST_PATTERN.exec(request.url ?? '') ?? [];
  if (!userName || (!photoId && request.method !== 'DELETE')) {
    response.writeHead(400).end('Expected /media/<user>/<photo id>');
    return;
  }
  // The hash keeps a user name of any spelling inside the root directory.
  const userDirectory = createHash('sha256').update(userName).digest('hex');
  const targetPath = path.join(rootDirectory, userDirectory, photoId ? `${photoId}.jpg` : '');

  if (request.method === 'PUT') {
    await writeAtomically(targetPath, request);
  } else if (request.method === 'DELETE') {
    await rm(targetPath, { recursive: true, force: true });
  } else if (existsSync(targetPath)) {
    const content = await readFile(targetPath);
    response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(content);
    return;
  }
  response.writeHead(204).end();
}

/** Serves a temporary directory at /media, as the preview's stand-in for each user's iCloud. */
export function createMediaDirectoryPlugin(): Plugin {
  const rootDirectory = path.join(tmpdir(), `snipling-preview-media-${userInfo().uid}`);

  function addMiddleware(server: { middlewares: Connect.Server }): void {
    server.middlewares.use('/media', (request, response) => {
      handleMediaRequest(rootDirectory, request, response).catch((error: unknown) => {
        response.writeHead(500).end(String(error));
      });
    });
  }

  return {
    name: 'media-directory',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
