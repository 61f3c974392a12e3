import type { ReactNode } from 'react';
import { SplitView } from '@/components';
import { TicketDetail } from './TicketDetail';
import { TicketList } from './TicketList';

export function TicketsScreen(): ReactNode {
  return <SplitView List={TicketList} Detail={TicketDetail} />;
}
