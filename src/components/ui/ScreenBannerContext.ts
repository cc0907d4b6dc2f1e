import { createContext, type ReactNode } from 'react';

/** The banner that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
