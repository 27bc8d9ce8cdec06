// @medplum/core reads this global when it loads, and Node 20 has none.
// Nothing here opens a socket.
if (!('WebSocket' in globalThis)) {
  Object.assign(globalThis, { WebSocket: class {} });
}
