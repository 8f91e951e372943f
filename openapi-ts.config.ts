import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'adapters/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
