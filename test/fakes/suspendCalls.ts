/** Keeps calls to `service[methodName]` pending until the returned function is called. */
export function suspendCalls(service, methodName) {
  const method = service[methodName];
  let resumeCalls;
  const resumed = new Promise((resolve) => (resumeCalls = resolve));
  service[methodName] = (...args) => resumed.then(() => method(...args));
  return resumeCalls;
}
