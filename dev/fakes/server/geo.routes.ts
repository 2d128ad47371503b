import { createJsonResponse, type FakeRoutes } from './fake-route';

export const geoRoutes: FakeRoutes = {
  'GET /geo/reverse'({ state, query, requireAccount }) {
    requireAccount();
    return createJsonResponse({ address: state.findAddress({ lat: Number(query.lat), lng: Number(query.lng) }) });
  },

  'GET /geo/search'({ state, query, requireAccount }) {
    requireAccount();
    const words = String(query.q)
      .toLowerCase()
      .split(/[\s,]+/);
    const results = state.places.filter(({ address }) => words.every((word) => address.toLowerCase().includes(word)));
    return createJsonResponse({ results });
  },

  'GET /tollpoints'({ state, getHeader, requireAccount }) {
    requireAccount();
    const etag = `"${encodeURIComponent(JSON.stringify(state.tollPoints))}"`;
    if (getHeader('If-None-Match') === etag) return { status: 304, headers: { etag } };
    return createJsonResponse(state.tollPoints, { etag });
  },
};
