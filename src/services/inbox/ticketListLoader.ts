import { api, type ListTicketsApiArg, type ListTicketsApiResponse } from '@/api';
import type { AppStore } from '@/store/createAppStore';
import {
  getRequestKey,
  listLoaded,
  searchResultsLoaded,
  selectTicketList,
  type TicketList,
} from '@/store/slices/inboxSlice';

// Bounds the requests that replace a list cached during an earlier visit.
const MAX_RESTORED_PAGE_COUNT = 3;

/** A ticket that moved between two requests can be on both pages, and keeps its first position. */
function appendPage(list: TicketList, page: ListTicketsApiResponse): TicketList {
  const passages = page.items.flatMap(({ id, passage }) => (passage ? [[id, passage]] : []));
  return {
    requestKey: list.requestKey,
    ticketIds: [...new Set([...list.ticketIds, ...page.items.map(({ id }) => id)])],
    passages: { ...list.passages, ...Object.fromEntries(passages) },
    pageCount: list.pageCount + 1,
    nextCursor: page.nextCursor,
    loadedAt: Date.now(),
  };
}

/**
 * Loads the pages of one request into the store. Loads run one at a time, so that a reload and a
 * next page cannot overwrite each other. Both reject with the ApiError of a failed request.
 */
export class TicketListLoader {
  private list: TicketList;
  private queue: Promise<unknown> = Promise.resolve();
  private queuedReload: Promise<void> | null = null;
  private isActive = false;
  private readonly emptyList: TicketList;

  constructor(
    private readonly store: AppStore,
    private readonly request: ListTicketsApiArg,
  ) {
    this.emptyList = {
      requestKey: getRequestKey(request),
      ticketIds: [],
      passages: {},
      pageCount: 0,
      nextCursor: null,
      loadedAt: 0,
    };
    this.list = this.emptyList;
  }

  /** Returns the function that deactivates the loader, after which responses are ignored. */
  activate(): () => void {
    this.isActive = true;
    return () => {
      this.isActive = false;
    };
  }

  /** Fetches every loaded page again. Calls made while a reload is still queued share it. */
  reload(): Promise<void> {
    this.queuedReload ??= this.enqueue(() => {
      this.queuedReload = null;
      return this.fetchPages(this.emptyList, this.list.pageCount || this.getInitialPageCount());
    });
    return this.queuedReload;
  }

  loadNextPage(): Promise<void> {
    return this.enqueue(() =>
      this.fetchPages(this.list, (this.list.pageCount || this.getInitialPageCount()) + 1),
    );
  }

  private getInitialPageCount(): number {
    const cachedList = selectTicketList(this.store.getState(), this.list.requestKey);
    return Math.min(cachedList?.pageCount ?? 1, MAX_RESTORED_PAGE_COUNT);
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    const result = this.queue.then(task);
    this.queue = Promise.allSettled([result]);
    return result;
  }

  private async fetchPages(initialList: TicketList, pageCount: number): Promise<void> {
    let list = initialList;
    while (this.isActive && list.pageCount < pageCount && (list.nextCursor || !list.pageCount)) {
      list = appendPage(list, await this.fetchPage(list.nextCursor ?? undefined));
    }
    if (this.isActive) {
      this.list = list;
      this.store.dispatch(this.request.query ? searchResultsLoaded(list) : listLoaded(list));
    }
  }

  private fetchPage(cursor: string | undefined): Promise<ListTicketsApiResponse> {
    const options = { subscribe: false, forceRefetch: true };
    return this.store
      .dispatch(api.endpoints.listTickets.initiate({ ...this.request, cursor }, options))
      .unwrap();
  }
}
