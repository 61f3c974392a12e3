export const performance = {
  periodFrozen: 'This KPI has scores, so its period stays. Archive it and define a new one.',
  scoredTwice: 'Name each employee only once.',
  ownScore: 'Someone else has to score you.',
  notYourTeam: 'You can score only the people of departments that you manage.',
  'log.kpiAdded': 'Defined the KPI {{name}}',
  'log.kpiChanged': 'Changed the KPI {{name}}',
};
