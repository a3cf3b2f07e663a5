import {createContext, type ReactNode} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface SheetOptions {
  title: string;
  /** Captured when the sheet opens, so the content keeps its own state and reads the store itself. */
  renderContent(close: () => void): ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
}

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ToastOptions {
  message: string;
  action?: {label: string; onPress(): void};
  /** A toast waits until the changes are stored, unless it reports an error. */
  isError?: boolean;
  /** For news that no tap caused. It waits until no form, sheet, dialog or other toast is open. */
  isBackground?: boolean;
}

export interface ToastActions {
  showToast(options: ToastOptions): void;
  /** Also cancels a toast that waits for storage. Background toasts stay queued. */
  dismissToast(): void;
  /** Returns the function that releases the hold. */
  holdBackgroundToasts(): () => void;
}

export interface Overlays extends ToastActions {
  showSheet(options: SheetOptions): void;
  /** Resolves true when the user confirms. Cancels an open dialog with the same title. */
  showDialog(options: DialogOptions): Promise<boolean>;
  hasDirtySheet(): boolean;
  /** Discards unsaved input; `useSheetsDismissal` asks first. */
  closeSheets(): void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
