import type { ReactElement } from 'react';

import { Button, SettingsGroup, Sheet } from '@/components/ui';
import type { GroupReplyFlow } from '@/hooks/related/useGroupReply';
import { useStyles } from '@/hooks/useTheme';
import { selectSendResult } from '@/services/related/sendResult';
import { useAppSelector } from '@/store/hooks';

import { GroupResultRow } from './GroupResultRow';
import { getStyles } from './RelatedTickets.styles';

export function GroupResultsSheet({ flow }: { flow: GroupReplyFlow }): ReactElement {
  const styles = useStyles(getStyles);
  const { sends } = flow;
  const sentCount = useAppSelector(
    (state) => sends.filter((send) => selectSendResult(state, send) === 'sent').length,
  );
  const closeSheet = () => flow.setStep(null);

  return (
    <Sheet
      isVisible={flow.step === 'results'}
      title={`${sentCount} of ${sends.length} sent`}
      subtitle={sentCount < sends.length ? 'An unsent reply waits in its ticket' : undefined}
      footer={<Button label="Done" style={styles.primaryButton} onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <SettingsGroup>
        {sends.map((send) => (
          <GroupResultRow key={send.clientMessageId} send={send} onLeave={closeSheet} />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
