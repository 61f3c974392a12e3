export const home = {
  unbalanced: "The lines of {{number}} don't add up to its total.",
  numberGap:
    'In fiscal year {{fiscalYear}} the last number is {{issued}}, but the count of entries is {{entries}}.',
  wrongTotal:
    '{{code}} {{name}}, {{month, month}}: the total is {{kept, money}}, and its lines give {{computed, money}}.',
  wrongOwed: '{{number}}: {{kept, money}} is owed, and its entries give {{computed, money}}.',
  wrongStock:
    '{{sku}} {{name}}: {{kept, quantity}} on hand, and its movements give {{computed, quantity}}.',
  wrongLevel:
    '{{sku}} {{name}} in {{warehouseName}}: {{kept, quantity}} on hand, and its movements give {{computed, quantity}}.',
  wrongUse:
    'Stock use in {{month, month}}: the total is {{kept, money}}, and its issues give {{computed, money}}.',
  'check.scope': 'Entries: {{entries, quantity}} · Lines: {{lines, quantity}}',
  'check.test': 'Check',
  'check.result': 'Result',
  'check.checkedAt': 'Checked at (UTC)',
  'check.agrees': 'Agrees',
  'check.title': 'Check the books',
  'check.entries': "Each entry's debits equal its credits",
  'check.numbers': 'Entry numbers run without a gap',
  'check.totals': 'Account totals equal their lines',
  'check.owed': 'What each order owes equals its entries',
  'check.stock': 'Stock on hand equals its movements',
};
