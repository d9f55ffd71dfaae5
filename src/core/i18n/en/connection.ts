export const connectionTexts = {
  failureCancelled: 'The request was cancelled.',
  failureUnreachable: 'Server unreachable — nothing can be computed',
  failureTimeout: 'The server did not answer within {seconds} seconds.',
  failureServerError: 'Server error, try again',
  failureServerMessage: '{message}',
  failureRejected:
    'The server refused the request (HTTP {status}). Check its address in Settings.',
  failureNotJson:
    'The server’s reply was cut off, or this is not a propagation server.',
  failureInvalidField:
    'The server’s reply has no valid “{field}”. It may not be a compatible server.',
  failureTooManyCells:
    'The server sent more than {limit} cells, which is too many to draw.',
  bannerOffline: 'You are offline. Nothing can be computed.',
  bannerUnreachable: 'The server cannot be reached.',
  bannerUnconfigured: 'No server is set yet.',
} as const;
