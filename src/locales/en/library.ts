export default {
  browse: 'Browse Library',
  summary: '{{count, figure}} ready-made check-ins, all free',
  search: 'Search the Library',
  clearSearch: 'Clear the search',
  category: 'Category',
  all: 'All',
  inUse: 'In use',
  use: 'Use',
  noMatch: 'Nothing for “{{search}}”',
  noMatchText: 'You can make a check-in for anything in a minute.',
};
