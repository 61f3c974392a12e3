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
};
