import { useNavigation } from '@react-navigation/native';

export function useOpenTicket(): (ticketId: string) => void {
  const navigation = useNavigation();
  return (ticketId) => navigation.navigate('TicketDetail', { ticketId });
}
