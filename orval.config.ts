import { defineConfig } from 'orval';

export default defineConfig({
  minikent: {
    input: { target: './server/openapi.json', filters: { mode: 'include', tags: ['app'] } },
    output: {
      target: './services/api/generated.ts',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: { mutator: { path: './services/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
