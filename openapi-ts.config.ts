import type {UserConfig} from '@hey-api/openapi-ts';

export const API_CONFIG = {
  input: './server/openapi.json',
  output: {
    path: 'src/types/api',
    // Without an index, importing a type cannot load zod or axios.
    entryFile: false,
    // The generator's runtime, which has no `file`, is written against the DOM
    // typings. It still types the SDK, and the generated files are checked.
    header: ({defaultValue, file}) =>
      file ? defaultValue : [...defaultValue, '// @ts-nocheck'],
  },
  plugins: [
    '@hey-api/typescript',
    'zod',
    {name: '@hey-api/client-axios', throwOnError: true},
    {name: '@hey-api/sdk', validator: {request: false, response: 'zod'}},
  ],
} satisfies UserConfig;

export default API_CONFIG;
