import {parseArgs} from 'node:util';

import {z} from 'zod';

const selectionSchema = z.object({
  only: z.array(z.string()).default(['']),
  theme: z.array(z.enum(['light', 'dark'])).default(['light']),
  language: z.array(z.enum(['en', 'zh-Hans'])).default(['en']),
  size: z.array(z.string().regex(/^\d+x\d+$/)).default(['390x844']),
  'text-scale': z.array(z.coerce.number().positive()).default([1]),
});

/** The scenes and variants that the command line selects. */
export type SceneSelection = z.output<typeof selectionSchema>;

/** Each option takes a comma-separated list. */
export function parseSceneArguments(args: string[]): {
  selection: SceneSelection;
  positionals: string[];
} {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(selectionSchema.shape).map(name => [name, {type: 'string'}]),
    ),
  });
  const result = selectionSchema.safeParse(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        String(value).split(','),
      ]),
    ),
  );
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return {selection: result.data, positionals};
}

/** Playwright's workers receive the command line through the environment. */
export function readSceneArguments(): ReturnType<typeof parseSceneArguments> {
  return parseSceneArguments(JSON.parse(process.env.SCENE_ARGUMENTS ?? '[]'));
}
