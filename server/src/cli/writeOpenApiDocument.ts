import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApiDocument.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

await writeFile(OUTPUT_URL, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
