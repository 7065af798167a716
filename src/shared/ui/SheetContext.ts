import { createContext, type ReactNode } from 'react';

export interface SheetContent {
  title: string;
  /** Called on a backdrop tap, a downward swipe, the close button and Android's Back. */
  onClose: () => void;
  /** Keeps `title` for screen readers only, when the content has its own heading. */
  isTitleHidden?: boolean;
  /** Pass false around rows, which have their own padding. */
  isPadded?: boolean;
  children: ReactNode;
}

export interface SheetHost {
  /** Opens the sheet with `id` above the others, or updates its content if it is open. */
  showSheet(id: string, content: SheetContent): void;
  hideSheet(id: string): void;
}

export const SheetContext = createContext<SheetHost | null>(null);
