/** A story that two outlets carry, so it stays hidden until `thirdArticle` is published. */
export const PENDING_STORY = {
  articles: [
    { outletId: 'northline-news', title: 'Bridge collapse cuts rail link to Gothenburg port' },
    { outletId: 'lindenblatt', title: 'Gothenburg rail link severed by bridge collapse' },
  ],
  thirdArticle: {
    outletId: 'monsoon-courier',
    title: 'Rail link to Gothenburg cut after bridge collapse',
  },
};
