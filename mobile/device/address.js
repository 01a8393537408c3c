/** Set-up and invitation links open in a browser, so a phone has no address to follow. */
export const entryLink = () => null;

export function resetAddress() {}
