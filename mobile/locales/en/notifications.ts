export const notifications = {
  bell: 'Notifications, {{unread}} unread',
  open: 'Open',
  what: 'Notification',
  details: 'Details',
  when: 'When',
  new: 'New · {{age}}',
  unread: 'Unread',
  markRead: 'Mark read',
  markUnread: 'Mark unread',
  markAllRead: 'Mark all read',
  'empty.title': 'No notifications yet',
  'empty.message': 'Decisions, deliveries and alerts that concern you will appear here.',
};
