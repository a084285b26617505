// `pattern` matches "METHOD /path". Each function returns another that removes its fault.

/** `handleRequest` receives a function that sends the request to the server. */
export function interceptRequests({ services: { network } }, pattern, handleRequest) {
  const { interceptRequest } = network;
  network.interceptRequest = (request, sendRequest) =>
    pattern.test(request) ? handleRequest(sendRequest) : interceptRequest(request, sendRequest);
  return () => {
    network.interceptRequest = interceptRequest;
  };
}

function rejectWithNetworkError() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The requests never reach the server. */
export function dropRequests(device, pattern = /./) {
  return interceptRequests(device, pattern, rejectWithNetworkError);
}

/** The server handles the requests, but the device sees them fail. */
export function dropResponses(device, pattern = /./) {
  return interceptRequests(device, pattern, (sendRequest) =>
    sendRequest().then(rejectWithNetworkError),
  );
}

export function blockRegion(device, reason) {
  return interceptRequests(device, /./, async () =>
    Response.json({ errorCode: 'REGION_BLOCKED', reason }, { status: 403 }),
  );
}
