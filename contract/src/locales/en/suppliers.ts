export const suppliers = {
  'log.added': 'Added the supplier {{name}}',
  'log.changed': 'Changed the supplier {{name}}',
};
