import { type EncodedTrack, isJpeg, type Mutation, SYNC_LIMITS } from '@veilogg/domain/sync';
import { FakeProblem } from './fake-problem';
import { createFileResponse, createJsonResponse, type FakeRoutes, NO_CONTENT } from './fake-route';

function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new FakeProblem(404, 'not_found');
  return value;
}

export const syncRoutes: FakeRoutes = {
  'POST /sync/push'({ state, body, requireAccount }) {
    const account = requireAccount();
    const { mutations } = body as { mutations: Mutation[] };
    if (mutations.length > SYNC_LIMITS.maxMutationCount) throw new FakeProblem(400, 'invalid_request');
    return createJsonResponse({ results: account.pushMutations(mutations), serverTime: state.getNow() });
  },

  'GET /sync/pull'({ state, query, requireAccount }) {
    const page = requireAccount().pullChanges(query.since as string | undefined);
    return createJsonResponse({ ...page, rates: state.rates, serverTime: state.getNow() });
  },

  'PUT /trips/{id}/track'({ id, body, requireAccount }) {
    const account = requireAccount();
    const track = body as EncodedTrack;
    if (track.points.length > SYNC_LIMITS.maxTrackPointCount) throw new FakeProblem(400, 'invalid_request');
    requireFound(account.findRecord('trip', id));
    account.tracks.set(`${id}/${track.trackVersion}`, track);
    return NO_CONTENT;
  },

  'GET /trips/{id}/track'({ id, requireAccount }) {
    const account = requireAccount();
    const { trackVersion } = requireFound(account.findRecord('trip', id));
    return createJsonResponse(requireFound(account.tracks.get(`${id}/${trackVersion}`)));
  },

  'PUT /expenses/{id}/receipt'({ id, query, body, getHeader, requireAccount }) {
    const account = requireAccount();
    const content = body as Uint8Array;
    if (content.length > SYNC_LIMITS.maxReceiptBytes) throw new FakeProblem(413, 'body_too_large');
    if (getHeader('Content-Type') !== 'image/jpeg' || !isJpeg(content))
      throw new FakeProblem(415, 'unsupported_media_type');
    requireFound(account.findRecord('expense', id));
    account.receipts.set(`${id}/${query.receiptUri}`, content);
    return NO_CONTENT;
  },

  'GET /expenses/{id}/receipt'({ id, requireAccount }) {
    const account = requireAccount();
    const { receiptUri } = requireFound(account.findRecord('expense', id));
    return createFileResponse(requireFound(account.receipts.get(`${id}/${receiptUri}`)), 'image/jpeg');
  },
};
