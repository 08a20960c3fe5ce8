import { createContext, type ReactNode } from 'react';

/** The app-wide `IconButton`s in the header's tray. */
export const HeaderTrayContext = createContext<ReactNode>(null);

/** The strip beneath every header. */
export const PageBannerContext = createContext<ReactNode>(null);

/** What pulling a page or a list down does. */
export const RefreshContext = createContext<(() => Promise<unknown>) | null>(null);

/** True in the detail pane of a split view, whose list pane already shows the tray and the strip. */
export const DetailPaneContext = createContext(false);
