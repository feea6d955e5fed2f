/** The abort reason of a request whose client closed the connection before the response. */
export class ClientDisconnectedError extends Error {}
