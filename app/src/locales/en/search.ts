export const search = {
  title: 'Search',
  fieldLabel: 'Search foods',
  clear: 'Clear search',
  scopeLabel: 'Search in',
  scopes: { all: 'All', recent: 'Recent', own: 'My foods' },
  groups: {
    recent: 'Recent',
    own: 'My foods',
    catalogue: 'Food library',
    similar: 'Similar foods',
    common: 'Common foods',
  },
  kcalPer100g: '{{kcal}} per 100 g',
  noMatch: {
    title: 'Nothing found for “{{query}}”',
    message: 'Try a simpler word, or create the food yourself.',
  },
  noFoods: { title: 'No foods here yet', message: 'Foods you log or create will appear here.' },
  createFood: 'Create a food',
  editFood: 'Edit {{name}}',
  selection: { title: 'Selected', count_one: '{{count}} food', count_other: '{{count}} foods' },
  ownFood: {
    editTitle: 'Edit food',
    saved: 'Saved to My foods: {{name}}',
    pastEntriesNote: "What you've already logged stays as it is.",
  },
};
