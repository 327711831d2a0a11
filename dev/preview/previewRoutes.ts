import {readFile} from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import type {App} from '../../server/src/http/types';

const CONTENT_TYPES = {
  'index.html': 'text/html',
  'phone.html': 'text/html',
  'controls.js': 'text/javascript',
  'phone.js': 'text/javascript',
  'phone.js.map': 'application/json',
  'tailwind.css': 'text/css',
  'MaterialDesignIcons.ttf': 'font/ttf',
};

type FileName = keyof typeof CONTENT_TYPES;

/**
 * Serves a built preview from the API's own origin, which needs no CORS.
 * `rebuildPreview` runs when a tab loads a page, so a reload shows the latest code.
 */
export function registerPreviewRoutes(
  app: App,
  outputDirectory: string,
  rebuildPreview?: () => Promise<void>,
): void {
  const params = z.object({
    fileName: z
      .enum(Object.keys(CONTENT_TYPES) as FileName[])
      .default('index.html'),
  });
  let currentBuild: Promise<void> | undefined;
  for (const url of ['/', '/dev/preview/:fileName']) {
    app.get(url, {
      config: {access: 'public'},
      helmet: false,
      schema: {params},
      handler: async (request, reply) => {
        const {fileName} = request.params;
        if (request.headers['sec-fetch-dest'] === 'document') {
          currentBuild ??= rebuildPreview?.().finally(() => {
            currentBuild = undefined;
          });
        }
        // A file is incomplete while a build writes it.
        await currentBuild;
        return reply
          .type(CONTENT_TYPES[fileName])
          .send(await readFile(path.join(outputDirectory, fileName)));
      },
    });
  }
}
