import { useHotkeys } from 'react-hotkeys-hook';

import { usePreferenceStore } from '../stores/preferenceStore';

const OVERLAY_SELECTOR = '[role="dialog"], [role="alertdialog"], [role="menu"]';

export const COMMAND_KEY_LABEL = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

export const SHORTCUTS = {
  focusNextRow: { key: 'j', label: 'Move down the queue' },
  focusPreviousRow: { key: 'k', label: 'Move up the queue' },
  openNextThread: { key: 'n', label: 'Open the next waiting thread' },
  showOpen: { key: '1', label: 'Show open threads' },
  showAnswered: { key: '2', label: 'Show answered threads' },
  showClosed: { key: '3', label: 'Show closed threads' },
  focusReply: { key: 'r', label: 'Write a reply' },
  toggleUrgency: { key: 'u', label: 'Flag or unflag as urgent' },
  toggleAssignment: { key: 'a', label: 'Take or release the thread' },
  closeThread: { key: 'e', label: 'Close the thread' },
  showHelp: { key: '?', label: 'Show these shortcuts' },
};

export type ShortcutName = keyof typeof SHORTCUTS;

const REPEATABLE_KEYS = [SHORTCUTS.focusNextRow.key, SHORTCUTS.focusPreviousRow.key];

function shouldIgnoreEvent(event: KeyboardEvent): boolean {
  const hasCommandModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isIgnoredRepeat = event.repeat && !REPEATABLE_KEYS.includes(event.key);
  return hasCommandModifier || isIgnoredRepeat || document.querySelector(OVERLAY_SELECTOR) !== null;
}

/** Binds a single-key shortcut. It is inactive in text fields and while an overlay is open. */
export function useShortcut(name: ShortcutName, callback: () => void): void {
  const areShortcutsEnabled = usePreferenceStore((state) => state.areShortcutsEnabled);
  useHotkeys(SHORTCUTS[name].key, callback, {
    enabled: areShortcutsEnabled,
    preventDefault: true,
    // Matches the typed character, which needs Shift on some keyboard layouts.
    useKey: true,
    ignoreModifiers: true,
    ignoreEventWhen: shouldIgnoreEvent,
  });
}
