import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a ticket, or goes back to it if it is already in the stack. */
export function useOpenTicket(): (ticketId: string) => void {
  const navigation = useNavigation();
  return (ticketId) => navigation.navigate('TicketDetail', { ticketId }, { pop: true });
}
