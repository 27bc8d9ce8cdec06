import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { codeRoutes } from './codes';
import { emrRoutes } from './emr';
import { exportRoutes } from './exports';
import { noteRoutes } from './notes';
import { dictationRoutes } from './dictations';
import { documentRoutes } from './documents';
import { phraseRoutes } from './phrases';
import { secondFactorRoutes } from './secondFactor';
import { templateRoutes } from './templates';
import { visitRoutes } from './visits';

export const ROUTES = {
  ...accountRoutes,
  ...secondFactorRoutes,
  ...exportRoutes,
  ...visitRoutes,
  ...noteRoutes,
  ...templateRoutes,
  ...phraseRoutes,
  ...dictationRoutes,
  ...documentRoutes,
  ...emrRoutes,
  ...codeRoutes,
};

type Routes = typeof ROUTES;
type Part = 'params' | 'query' | 'body';

export type RouteName = keyof Routes;

type Parts<N extends RouteName> = {
  [P in keyof Routes[N] & Part]: z.input<Routes[N][P]>;
};
type Needed<T> = { [P in keyof T as object extends T[P] ? never : P]: T[P] };

/** What a caller passes. A part with no required field may be left out. */
export type RouteInput<N extends RouteName> = Partial<Parts<N>> &
  Needed<Parts<N>>;

/** What a handler receives, once validated. */
export type RouteRequest<N extends RouteName> = {
  [P in keyof Routes[N] & Part]: z.output<Routes[N][P]>;
};

export type RouteReply<N extends RouteName> = z.output<Routes[N]['reply']>;
