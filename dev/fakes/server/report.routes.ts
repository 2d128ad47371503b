import type { FakeRoutes } from './fake-route';

export const reportRoutes: FakeRoutes = {};
