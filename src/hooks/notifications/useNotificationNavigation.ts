import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { nestedModals, useFirstModal } from '@/hooks/useModalQueue';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTappedTicketId, tappedTicketOpened } from '@/store/slices/notificationsSlice';

/** Opens the ticket of a tapped notification, above the Inbox. Call it from the tabs' screen. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ticketId = useAppSelector(selectTappedTicketId);
  const nestedModal = useFirstModal(nestedModals);

  useEffect(() => {
    if (!ticketId) return;
    // Popping a screen unmounts its modals together, which iOS cannot do for nested ones.
    if (nestedModal) {
      nestedModal.close();
      return;
    }
    dispatch(tappedTicketOpened());
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
    navigation.dispatch(StackActions.push('TicketDetail', { ticketId }));
  }, [dispatch, navigation, nestedModal, ticketId]);
}
