export { EditTicketScreen as default } from '@/features/tickets/TicketFormScreen';
