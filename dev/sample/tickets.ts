import { plusDays, type Role } from '@stewardry/contract';
import { ticketsApi, type TicketInput, type TicketStatus } from '@stewardry/contract/tickets';
import type { College } from './college';

interface Story extends TicketInput {
  author: Role;
  daysAgo: number;
  moves?: [daysLater: number, status: TicketStatus, note?: string][];
}

const STORIES: Story[] = [
  {
    author: 'storekeeper',
    daysAgo: 96,
    kind: 'maintenance',
    priority: 'high',
    subject: 'Roller door jams half open',
    asset: 'Main store',
    description: 'The store cannot be locked at night. The motor hums and stops.',
    moves: [
      [0, 'in_progress', 'An engineer is coming this afternoon.'],
      [1, 'resolved', 'The drive chain was replaced.'],
      [3, 'closed'],
    ],
  },
  {
    author: 'finance',
    daysAgo: 71,
    kind: 'upgrade',
    priority: 'low',
    subject: 'A second monitor for month end',
    asset: 'Finance office',
    description: 'Checking statements against the journal is slow on one screen.',
    moves: [
      [9, 'in_progress'],
      [16, 'resolved', 'Installed.'],
      [17, 'closed', 'Much better, thank you.'],
    ],
  },
  {
    author: 'employee',
    daysAgo: 44,
    kind: 'maintenance',
    priority: 'medium',
    subject: 'Sink drains slowly',
    asset: 'Biology lab',
    description: 'The sink by the window fills up during every practical.',
    moves: [
      [2, 'in_progress'],
      [4, 'resolved', 'The trap was cleared.'],
      [6, 'closed'],
    ],
  },
  {
    author: 'hr',
    daysAgo: 27,
    kind: 'upgrade',
    priority: 'medium',
    subject: 'Extend Wi-Fi to the staff room',
    asset: 'Staff room',
    description: 'The signal drops at the far end, where most people work between classes.',
    moves: [[6, 'in_progress', 'An access point is on order.']],
  },
  {
    author: 'manager',
    daysAgo: 15,
    kind: 'maintenance',
    priority: 'medium',
    subject: 'Projector cuts out after ten minutes',
    asset: 'Lecture room 2',
    description: 'It restarts once it has cooled down.',
    moves: [
      [1, 'in_progress'],
      [3, 'resolved', 'The filter was cleaned.'],
      [11, 'open', 'It happened twice again this morning.'],
    ],
  },
  {
    author: 'employee',
    daysAgo: 8,
    kind: 'maintenance',
    priority: 'low',
    subject: 'Flickering light over bench 4',
    asset: 'Physics lab',
    description: 'It upsets the readings in the optics practical.',
    moves: [
      [3, 'in_progress'],
      [7, 'resolved', 'The tube and its starter were replaced.'],
    ],
  },
  {
    author: 'budget',
    daysAgo: 6,
    kind: 'upgrade',
    priority: 'low',
    subject: 'A department for the new sports centre',
    asset: 'Budget',
    description: 'It needs budget lines of its own from next term.',
  },
  {
    author: 'employee',
    daysAgo: 2,
    kind: 'maintenance',
    priority: 'high',
    subject: 'Fume cupboard fan has stopped',
    asset: 'Chemistry lab',
    description:
      'The airflow alarm sounds as soon as the sash is raised. It is taped off, and practicals that need it are on hold.',
    moves: [[1, 'in_progress', 'The service company is bringing a new motor.']],
  },
  {
    author: 'storekeeper',
    daysAgo: 0,
    kind: 'maintenance',
    priority: 'high',
    subject: 'Water coming through the ceiling',
    asset: 'Main store',
    description: 'Above the paper shelves. The stock has been moved, and a bucket is in place.',
  },
];

export function addTickets({ as, today, on }: College): Promise<void> {
  for (const { author, daysAgo, moves = [], ...body } of STORIES) {
    const raisedOn = plusDays(today, -daysAgo);
    on(raisedOn, async () => {
      const { id } = await as[author](ticketsApi.create, { body });
      for (const [daysLater, status, note] of moves) {
        const mover = status === 'open' || status === 'closed' ? as[author] : as.admin;
        on(plusDays(raisedOn, daysLater), () =>
          mover(ticketsApi.move, { params: { id }, body: { status, note } }),
        );
      }
    });
  }
  return Promise.resolve();
}
