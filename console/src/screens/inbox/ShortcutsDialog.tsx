import { Kbd, Modal, Switch } from '@heroui/react';
import type { ReactElement } from 'react';

import { COMMAND_KEY_LABEL, SHORTCUTS, type ShortcutName } from '../../hooks/useShortcut';
import { usePreferenceStore } from '../../stores/preferenceStore';

interface ShortcutRow {
  label: string;
  keys: string[];
}

function listShortcutRows(...names: ShortcutName[]): ShortcutRow[] {
  return names.map((name) => ({
    label: SHORTCUTS[name].label,
    keys: [SHORTCUTS[name].key.toUpperCase()],
  }));
}

const SHORTCUT_GROUPS: Record<string, ShortcutRow[]> = {
  Queue: [
    ...listShortcutRows('focusNextRow', 'focusPreviousRow'),
    { label: 'Open the highlighted thread', keys: ['Enter'] },
    ...listShortcutRows('openNextThread', 'showOpen', 'showAnswered', 'showClosed', 'showHelp'),
  ],
  Thread: [
    ...listShortcutRows('focusReply'),
    { label: 'Send', keys: [COMMAND_KEY_LABEL, 'Enter'] },
    { label: 'Send and next', keys: [COMMAND_KEY_LABEL, 'Shift', 'Enter'] },
    { label: 'Leave the reply box', keys: ['Esc'] },
    ...listShortcutRows('toggleUrgency', 'toggleAssignment', 'closeThread'),
  ],
};

interface ShortcutsDialogProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

export function ShortcutsDialog({ isOpen, onOpenChange }: ShortcutsDialogProps): ReactElement {
  const { areShortcutsEnabled } = usePreferenceStore();
  return (
    <Modal.Backdrop isOpen={isOpen} onOpenChange={onOpenChange}>
      <Modal.Container>
        <Modal.Dialog className="max-w-2xl">
          <Modal.CloseTrigger className="size-11 rounded-full" />
          <Modal.Header>
            <Modal.Heading className="text-xl font-bold">Keyboard shortcuts</Modal.Heading>
          </Modal.Header>
          <Modal.Body tabIndex={0} className="mt-4 grid gap-x-10 gap-y-5 sm:grid-cols-2">
            {Object.entries(SHORTCUT_GROUPS).map(([title, rows]) => (
              <section key={title}>
                <h3 className="mb-1 font-semibold text-muted">{title}</h3>
                <dl className="divide-y divide-separator">
                  {rows.map(({ label, keys }) => (
                    <div key={label} className="flex items-center justify-between gap-3 py-2">
                      <dt className="text-foreground">{label}</dt>
                      <dd className="flex gap-1">
                        {keys.map((key) => (
                          <Kbd key={key} className="min-w-6 justify-center">
                            {key}
                          </Kbd>
                        ))}
                      </dd>
                    </div>
                  ))}
                </dl>
              </section>
            ))}
          </Modal.Body>
          <Modal.Footer className="justify-start">
            <Switch
              isSelected={areShortcutsEnabled}
              onChange={(isSelected) =>
                usePreferenceStore.setState({ areShortcutsEnabled: isSelected })
              }
            >
              <Switch.Content className="min-h-11">
                <Switch.Control>
                  <Switch.Thumb />
                </Switch.Control>
                Use single-key shortcuts
              </Switch.Content>
            </Switch>
          </Modal.Footer>
        </Modal.Dialog>
      </Modal.Container>
    </Modal.Backdrop>
  );
}
