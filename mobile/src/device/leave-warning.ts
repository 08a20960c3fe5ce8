/** Has a browser ask before it closes or reloads the page. A phone's apps get no such say. */
export const useLeaveWarning: (active: boolean) => void = () => {};
