import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useGetMessageFullTextQuery } from '@/api';

// A mail can hold megabytes of text, and laying it all out at once would block the UI thread.
const PAGE_LENGTH = 20_000;

/** Returns the whole text of a message, a page at a time. */
export function useFullText(messageId: string, isVisible: boolean) {
  const query = useGetMessageFullTextQuery(isVisible ? { messageId } : skipToken);
  const [visibleLength, setVisibleLength] = useState(PAGE_LENGTH);
  const text = query.data?.text;

  return {
    query,
    visibleText: text?.slice(0, visibleLength),
    hasNextPage: text !== undefined && text.length > visibleLength,
    showNextPage: () => setVisibleLength(visibleLength + PAGE_LENGTH),
  };
}
