import type { Feature } from '../../context';
import { probeRoutes } from './probes';

export const operations: Feature = { routes: probeRoutes };
