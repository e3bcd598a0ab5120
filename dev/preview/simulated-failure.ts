// `?failure=NAME` displays a failure screen. It is read before the router rewrites the address.
const requestedFailureName = new URLSearchParams(window.location.search).get('failure');

export function throwIfFailureRequested(failureName: 'database' | 'query' | 'render'): void {
  if (failureName === requestedFailureName) throw new Error(`Simulated ${failureName} failure`);
}
