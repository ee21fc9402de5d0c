import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Me } from '@/api';
import { AppText, Avatar, Button, Card, Icon } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { formatCount } from '@/utils/text';

import { getStyles } from './ProfileCard.styles';

const MAX_UNCOLLAPSED_STORE_COUNT = 8;
const COLLAPSED_STORE_COUNT = 6;
const ROLE_LABELS = { agent: 'Agent', lead: 'Team lead' };

export function ProfileCard({ user }: { user: Me }): ReactElement {
  const styles = useStyles(getStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, role, stores } = user;
  const isCollapsible = stores.length > MAX_UNCOLLAPSED_STORE_COUNT;
  const visibleStores =
    isCollapsible && !isExpanded ? stores.slice(0, COLLAPSED_STORE_COUNT) : stores;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={48} tone="solid" />
        <View style={styles.texts}>
          <AppText variant="subject">{name}</AppText>
          <AppText variant="snippet" color="textMuted">
            {ROLE_LABELS[role]} · supports {formatCount(stores.length, 'store')}
          </AppText>
        </View>
      </View>
      {stores.length === 0 ? (
        <AppText variant="meta" color="textMuted">
          Tickets appear once your administrator gives you access to a store.
        </AppText>
      ) : (
        <View role="list" aria-label="Your stores" style={styles.stores}>
          {visibleStores.map((store) => (
            <View key={store.id} role="listitem" style={styles.store}>
              <Icon icon={Store} size={14} />
              <AppText variant="meta" weight="500" style={styles.storeName}>
                {store.active ? store.name : `${store.name} (inactive)`}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${stores.length} stores`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          variant="text"
          size="compact"
          aria-expanded={isExpanded}
          style={styles.expandButton}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
