export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  title: 'What shall we make?',
  kids: {
    title: 'Kids',
    description: 'A picture book starring your child',
  },
  senior: {
    title: 'Senior',
    description: 'Tell a life story',
  },
  fairyTales: {
    title: 'Fairy Tales',
    description: 'Listen together',
  },
  library: {
    title: 'Your Library',
    seeAll: 'See all',
  },
  firstBook: {
    action: 'Create your first book',
    message: 'A name and a mood are all it takes.',
  },
};
