import {writeFile} from 'node:fs/promises';
import {buildOpenApiDocument} from '../dev/server/openApiDocument';

async function writeOpenApiDocument(): Promise<void> {
  await writeFile(
    'docs/openapi.json',
    `${JSON.stringify(await buildOpenApiDocument(), null, 1)}\n`,
  );
}

void writeOpenApiDocument();
