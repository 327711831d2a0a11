import {readFile} from 'node:fs/promises';
import {buildOpenApiDocument} from './openApiDocument';

test('docs/openapi.json matches the routes; `npm run openapi` regenerates it', async () => {
  const committedDocument = JSON.parse(
    await readFile('docs/openapi.json', 'utf8'),
  );

  expect(committedDocument).toEqual(await buildOpenApiDocument());
});
