import { barcodes } from './barcodes';
import { books } from './books';
import { budget } from './budget';
import { common } from './common';
import { home } from './home';
import { identity } from './identity';
import { imports } from './imports';
import { institution } from './institution';
import { notifications } from './notifications';
import { payables } from './payables';
import { people } from './people';
import { performance } from './performance';
import { purchases } from './purchases';
import { stock } from './stock';
import { suppliers } from './suppliers';
import { tickets } from './tickets';

export const ar = {
  barcodes,
  books,
  budget,
  common,
  home,
  identity,
  imports,
  institution,
  notifications,
  payables,
  people,
  performance,
  purchases,
  stock,
  suppliers,
  tickets,
};
