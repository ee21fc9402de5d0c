import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedReply } from '@/api';
import { EmptyState, ErrorState, SectionLabel, SettingsGroup } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { SavedReplies } from '@/hooks/savedReplies/useSavedReplies';

import { SavedReplyListSkeleton } from './SavedReplyListSkeleton';
import { SavedReplyRow } from './SavedReplyRow';
import { SCOPE_OPTIONS } from './scopeOptions';

interface SavedReplyListProps {
  replies: SavedReplies;
  /** Returns the text that a row previews. */
  formatBody?: (body: string) => string;
  onSelect: (reply: SavedReply) => void;
  onCreate: () => void;
}

/** The replies by scope, or their loading, error or empty state. The parent scrolls. */
export function SavedReplyList({
  replies: { totalCount, matches, isOnline, hasFailed, refresh },
  formatBody = (body) => body,
  onSelect,
  onCreate,
}: SavedReplyListProps): ReactElement {
  if (totalCount === undefined) {
    if (!isOnline) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title="Your replies aren't on this phone yet"
          description="They load when you're back online."
        />
      );
    }
    if (hasFailed) return <ErrorState title="Couldn't load saved replies" onRetry={refresh} />;
    return <SavedReplyListSkeleton />;
  }
  if (totalCount === 0) {
    return (
      <EmptyState
        icon={MessageSquareText}
        title="No saved replies yet"
        description="Write an answer once, then add it to any ticket in two taps."
        action={isOnline ? { label: 'Add a reply', onPress: onCreate } : undefined}
      />
    );
  }
  if (matches.length === 0) {
    return <EmptyState icon={SearchX} title="No matches" description="Try another word." />;
  }

  return (
    <View style={{ gap: SPACING.md }}>
      {SCOPE_OPTIONS.map(({ value: scope, label }) => {
        const scopeReplies = matches.filter((reply) => reply.scope === scope);
        if (scopeReplies.length === 0) return null;
        return (
          <View key={scope} style={{ gap: SPACING.sm }}>
            <SectionLabel>{label}</SectionLabel>
            <SettingsGroup>
              {scopeReplies.map((reply) => (
                <SavedReplyRow
                  key={reply.id}
                  reply={{ ...reply, body: formatBody(reply.body) }}
                  onPress={() => onSelect(reply)}
                />
              ))}
            </SettingsGroup>
          </View>
        );
      })}
    </View>
  );
}
