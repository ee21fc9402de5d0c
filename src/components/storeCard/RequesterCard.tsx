import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AppText, Avatar, Button, Card } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { copyText } from '@/utils/clipboard';
import { getContactUrl, openUrl } from '@/utils/links';

import { getStyles } from './StoreCard.styles';

export function RequesterCard({ ticket }: { ticket: Ticket }): ReactElement {
  const styles = useStyles(getStyles);
  const { requesterName, requesterKind, requesterContact, channel } = ticket;
  const contactUrl = getContactUrl(requesterContact);
  const isPhoneNumber = contactUrl?.startsWith('tel:');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={requesterName} size={44} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{requesterName}</AppText>
          <AppText variant="meta" color="textMuted">
            {requesterKind === 'owner' ? 'Store owner' : 'Customer'} · replies go{' '}
            {channel === 'email' ? 'by mail' : "to the store's system"}
          </AppText>
          <AppText variant="meta">{requesterContact}</AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {contactUrl && (
          <Button
            label={isPhoneNumber ? 'Call' : 'Mail'}
            icon={isPhoneNumber ? Phone : Mail}
            variant="tinted"
            size="compact"
            style={styles.button}
            onPress={() => openUrl(contactUrl)}
          />
        )}
        <Button
          label="Copy"
          aria-label="Copy contact"
          icon={Copy}
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={() => copyText(requesterContact)}
        />
      </View>
    </Card>
  );
}
