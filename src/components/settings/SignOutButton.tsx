import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import { useSignOut } from '@/hooks/session/useSignOut';

export function SignOutButton(): ReactElement {
  const { isConfirming, requestSignOut, cancelSignOut, signOut } = useSignOut();
  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="dangerOutline" onPress={requestSignOut} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out and lose unsent text?"
        message="Some drafts or messages are only on this phone. Signing out deletes them."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={signOut}
        onClose={cancelSignOut}
      />
    </>
  );
}
