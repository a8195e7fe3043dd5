/** An installed app came from no server. */
export const ownAddress = '';
