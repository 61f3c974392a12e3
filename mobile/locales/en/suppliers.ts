export const suppliers = {
  supplier: 'Supplier',
  add: 'Add supplier',
  edit: 'Edit supplier',
  contactName: 'Contact person',
  email: 'E-mail',
  'email.hint': 'Orders are mailed to this address.',
  phone: 'Phone',
  address: 'Address',
  taxNumber: 'Tax number',
  terms: 'Days to pay',
  'terms.hint': 'From the invoice date. {{days}} if left blank.',
};
