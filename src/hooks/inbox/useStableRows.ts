import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ListTicketsApiArg, Ticket } from '@/api';
import { freezeRows, getInsertedIds, preserveRowOrder } from '@/services/inbox/rowOrder';
import { useAppSelector } from '@/store/hooks';
import { selectTicketById } from '@/store/slices/ticketsSlice';

interface StableRowsOptions {
  request: ListTicketsApiArg;
  ticketIds: string[];
  isScrolled: boolean;
  isTouched: boolean;
}

interface StableRows {
  displayedIds: string[];
  /** The rows that the last change inserted. */
  insertedIds: string[];
  /** The number of new rows that wait until the list is back at the top. */
  withheldCount: number;
}

/** A ticket that was just resolved leaves at once, ahead of the reload that confirms it. */
function isListed(ticket: Ticket | undefined, { query, status }: ListTicketsApiArg): boolean {
  const listsResolved = status ? status.includes('resolved') : query !== undefined;
  return ticket !== undefined && (ticket.status !== 'resolved' || listsResolved);
}

/** Keeps rows from being reordered while the list is scrolled, and from moving under a finger. */
export function useStableRows({
  request,
  ticketIds,
  isScrolled,
  isTouched,
}: StableRowsOptions): StableRows {
  const [previous, setPrevious] = useState({
    orderedIds: ticketIds,
    displayedIds: [] as string[],
    insertedIds: [] as string[],
  });

  const orderedIds = isScrolled ? preserveRowOrder(previous.orderedIds, ticketIds) : ticketIds;
  const listedIds = useAppSelector(
    (state) => orderedIds.filter((id) => isListed(selectTicketById(state, id), request)),
    shallowEqual,
  );
  const displayedIds = isTouched ? freezeRows(previous.displayedIds, listedIds) : listedIds;

  if (
    !shallowEqual(orderedIds, previous.orderedIds) ||
    !shallowEqual(displayedIds, previous.displayedIds)
  ) {
    const insertedIds = getInsertedIds(previous.displayedIds, displayedIds);
    setPrevious({ orderedIds, displayedIds, insertedIds });
  }

  return {
    displayedIds: previous.displayedIds,
    insertedIds: previous.insertedIds,
    withheldCount: ticketIds.length - orderedIds.length,
  };
}
