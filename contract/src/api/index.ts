import * as barcodes from '../barcodes';
import * as books from '../books';
import * as budget from '../budget';
import * as home from '../home';
import * as identity from '../identity';
import * as imports from '../imports';
import * as institution from '../institution';
import * as notifications from '../notifications';
import * as payables from '../payables';
import * as people from '../people';
import * as performance from '../performance';
import * as purchases from '../purchases';
import * as stock from '../stock';
import * as suppliers from '../suppliers';
import * as tickets from '../tickets';
import type { Endpoint } from '../core';

const modules: Record<string, Record<string, unknown>> = {
  barcodes,
  books,
  budget,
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

/** Each module's endpoints: the members of every export whose name ends in `Api`. */
export const endpointsByModule: Record<string, Endpoint[]> = Object.fromEntries(
  Object.entries(modules).map(([moduleName, exported]) => [
    moduleName,
    Object.entries(exported)
      .filter(([name]) => name.endsWith('Api'))
      .flatMap(([, table]) => Object.values(table as Record<string, Endpoint>)),
  ]),
);

export const allEndpoints: Endpoint[] = Object.values(endpointsByModule).flat();
