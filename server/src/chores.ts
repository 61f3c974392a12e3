import { CHECK_BOOKS, checkBooksTask } from '#modules/home';
import { forgetExpired } from '#modules/identity';
import type { Chores } from '#platform';

export const chores: Chores = {
  tasks: (dependencies) => ({ [CHECK_BOOKS]: checkBooksTask(dependencies) }),
  cleanUps: [forgetExpired],
};
