export const sources = {
  title: 'Health sources',
  link: 'Health sources and citations',
};
