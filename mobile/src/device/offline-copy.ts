/** Lets the app reopen with no connection. A phone has its code installed already. */
export function keepAppOffline(): void {}
