import { suppliersApi } from '@stewardry/contract/suppliers';
import type { College } from './college';

/** Name, the SKUs that it sells, contact, e-mail address, street, days to pay. */
export const SUPPLIERS = [
  ['Northfield Scientific', 'LAB-', 'Priya Nair', 'orders@northfield.example', '14 Kelvin Way', 30],
  [
    'Calder Laboratory Supply',
    'LAB-',
    'Tom Whitaker',
    'sales@calderlab.example',
    '2 Foundry Lane',
    45,
  ],
  [
    'Lantern Academic Books',
    'LIB-',
    'Ruth Adeyemi',
    'trade@lanternbooks.example',
    '88 Quay Street',
    60,
  ],
  ['Paper & Quill', 'OFF-', 'Marco Bellini', 'hello@paperandquill.example', '5 Market Row', 30],
  [
    'Brightline Computing',
    'ICT-',
    'Sofia Petrova',
    'education@brightline.example',
    '310 Station Road',
    30,
  ],
  ['Clearwater Hygiene', 'CLN-', 'Daniel Osei', 'orders@clearwater.example', '41 Canal Side', 30],
  [
    'Harvest Table Foods',
    'CAT-',
    'Layla Mansour',
    'kitchen@harvesttable.example',
    '9 Orchard Park',
    14,
  ],
  ['Millbrook Bakery', 'CAT-', 'Anna Kowalski', null, '27 Mill Street', 7],
  ['Anvil Hardware', 'FAC-', 'George Murray', null, '63 Bridge Street', 30],
  ['Voltaic Electrical', 'FAC-', 'Yusuf Demir', 'counter@voltaic.example', '18 Faraday Close', 30],
] as const;

export async function addSuppliers({ as }: College): Promise<void> {
  for (const [index, supplier] of SUPPLIERS.entries()) {
    const [name, , contactName, email, street, paymentTermsDays] = supplier;
    await as.purchasing(suppliersApi.create, {
      body: {
        name,
        contactName,
        email,
        paymentTermsDays,
        address: `${street}\nRiverside`,
        phone: `+1 202 555 01${10 + index * 7}`,
        taxNumber: `${41 + index * 3}-${2_804_117 + index * 613_229}`,
      },
    });
  }
}
