export const budget = {
  lineTaken: 'This account and department already have a line in this year. Revise that one.',
  nothingToCopy: 'Fiscal year {{year}} has no line that this year lacks.',
  'notice.warning': '{{name}} has used 90% of its budget',
  'notice.over': '{{name}} is over budget',
  'notice.detail': '{{used, money}} of {{amount, money}}',
  'log.added': 'Budgeted {{amount, money}} for {{name}} in {{fiscalYear}}',
  'log.revised': 'Revised {{name}} in {{fiscalYear}} to {{amount, money}}',
  'log.deleted': 'Deleted the budget line {{name}} of {{fiscalYear}}',
  'log.copied': 'Copied the budget into {{fiscalYear}}, changed by {{percent}}%',
};
