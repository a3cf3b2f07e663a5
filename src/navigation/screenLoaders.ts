import type {FunctionComponent} from 'react';

/**
 * An area's screens by route name. Each sits behind a function, so that Metro's
 * inline requires evaluate a screen's modules only when it first opens.
 */
export type ScreenLoaders<ParamList> = Record<
  keyof ParamList,
  () => FunctionComponent<never>
>;
