import { Button, Dropdown, Header, Label } from '@heroui/react';
import { LogOut, UserRound } from 'lucide-react';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { updateRoute } from '../../hooks/useRoute';
import { useServices } from '../../hooks/useServices';
import { hasUnsentText } from '../../stores/replyStore';

export function AccountMenu(): ReactElement {
  const services = useServices();
  const { displayName } = services.account;
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    updateRoute({ status: 'open', threadId: null });
    void services.signOut();
  }

  function requestSignOut(): void {
    if (hasUnsentText(services.replyStore.getState())) {
      setIsConfirming(true);
    } else {
      signOut();
    }
  }

  return (
    <>
      <Dropdown>
        <Button
          variant="tertiary"
          aria-label={`Account: ${displayName}`}
          className="shrink-0 max-md:w-11 max-md:p-0"
        >
          <UserRound className="size-5" />
          <span className="max-w-56 truncate max-md:hidden">{displayName}</span>
        </Button>
        <Dropdown.Popover placement="bottom end" className="max-w-72 min-w-56">
          <Dropdown.Menu>
            <Dropdown.Section>
              <Header className="text-sm">Signed in as {displayName}</Header>
              <Dropdown.Item textValue="Sign out" className="min-h-11" onAction={requestSignOut}>
                <LogOut className="size-4" aria-hidden />
                <Label>Sign out</Label>
              </Dropdown.Item>
            </Dropdown.Section>
          </Dropdown.Menu>
        </Dropdown.Popover>
      </Dropdown>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          cancelLabel="Stay signed in"
          confirmLabel="Sign out"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={signOut}
        >
          Your drafts and unsent replies will be deleted.
        </ConfirmDialog>
      )}
    </>
  );
}
