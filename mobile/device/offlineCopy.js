/** An installed app already carries its own code. */
export function keepAppOffline() {}
