import { RequestError } from '../src/api/request-error.ts';

/** Returns a sync context in which a pull or a push of over `maximumRecordCount` times out. */
export function limitBandwidth(session, maximumRecordCount) {
  const sendRequest = (endpoint, input) =>
    (input.query?.limit ?? input.body?.records.length) > maximumRecordCount
      ? Promise.reject(new RequestError('TIMEOUT', endpoint.path))
      : session.api.sendRequest(endpoint, input);
  return { ...session, api: { sendRequest } };
}
