export const notifications = {
  bell: 'Notifications, {{unread}} unread',
  open: 'Open',
  unread: 'Unread',
  markRead: 'Mark read',
  markUnread: 'Mark unread',
  markAllRead: 'Mark all read',
  allRead: "You're up to date",
  'empty.title': 'No notifications yet',
  'empty.message': 'Decisions, deliveries and alerts that concern you will appear here.',
};
