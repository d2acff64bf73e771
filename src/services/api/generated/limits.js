// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const LIMITS = {
  nickname: 20,
  reviewText: 1000,
  searchQuery: 200,
  requestTitle: 200,
  requestAuthor: 100,
  requestNote: 500,
  mangaTitle: 300,
  mangaAuthor: 300,
  mangaKeyword: 300,
  mangaKeywords: 30,
  coverUrl: 2000,
  reviewLookupIds: 50,
  maskedReviewIds: 200,
};
