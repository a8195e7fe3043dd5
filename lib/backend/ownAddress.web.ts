/** The server that served the page is the one that its users usually mean. */
export const ownAddress = location.origin;
