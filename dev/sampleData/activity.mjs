// Model-written sample activity. Readers are identified by nickname; '' is a Nameless reader.

/** Each row is [nickname, title, text], newest first. */
// prettier-ignore
export const REVIEWS = [
  ['Kappa', 'Delicious in Dungeon', "I put off the last volume for a month because I didn't want it to end. Every joke about dinner turns out to be the plot."],
  ['', 'Vinland Saga', 'Came for the revenge, stayed for a man clearing a field. The farm is the best thing in it.'],
  ['mochi', "Frieren: Beyond Journey's End", 'The way years pass in four silent panels. Nobody else draws time like this.'],
  ['Kappa', 'Golden Kamuy', 'A treasure hunt, a cookbook and a history lesson, and it never drops one to carry the others.'],
  ['', "Frieren: Beyond Journey's End", "Called my grandmother after chapter one. That's the review."],
  ['Tanuki', 'Witch Hat Atelier', 'Every panel border is part of the spell. I read it twice: once for the story, once just to look.'],
  ['yomu', 'Look Back', 'Forty minutes to read and a week to get over. The dance in the rain is my favorite spread in anything.'],
  ['', 'Golden Kamuy', 'I now know several ways to cook a squirrel and I trust none of these men.'],
  ['Tanuki', "Frieren: Beyond Journey's End", 'A whole story about what comes after the adventure. The quiet pages hit harder than any of the fights.'],
  ['screentone', 'Monster', 'Urasawa gives a stranger one chapter and you grieve for them for the rest of the series. Grimmer deserved the world.'],
  ['yomu', 'Golden Kamuy', 'Asirpa pulling faces at miso will never stop being funny.'],
  ['mochi', 'Blue Period', 'The entrance exam made my palms sweat. I bought a sketchbook the next morning.'],
  ['Kappa', 'Vinland Saga', '"I have no enemies" only lands because you spent fifty chapters watching him collect them.'],
  ['しおり', 'Mushishi', '寝る前に一話ずつ読むのがちょうどいい。雨の匂いがする漫画。'],
  ['Tanuki', 'Monster', 'Eighteen volumes, and the most frightening thing in them is a picture book.'],
  ['screentone', 'Slam Dunk', 'The last minute against Sannoh has almost no words and I could hear all of it.'],
  ['', 'Nana', 'Still waiting. Still have the strawberry glasses.'],
  ['yomu', 'Goodnight Punpun', "I think it's a masterpiece and I will never lend it to anyone I love."],
  ['Tanuki', 'Blue Period', 'For anyone who was told that working hard means you have no talent.'],
  ['mochi', 'Yotsuba&!', 'Nothing happens, perfectly, for fifteen volumes.'],
  ['Kappa', 'Fullmetal Alchemist', 'Not one loose thread. Ed giving up alchemy is the only ending it could have had.'],
  ['screentone', 'Vagabond', 'Unfinished, and somehow that suits it. The brushwork in the rice field chapters is unreal.'],
  ['しおり', 'March Comes in Like a Lion', 'I know nothing about shogi. I would still do anything for the Kawamoto sisters.'],
  ['', 'Chainsaw Man', 'The snowball fight. I had to put the book down and go for a walk.'],
  ['Tanuki', 'Delicious in Dungeon', 'Senshi is right about everything and I have started eating breakfast.'],
  ['yomu', 'Land of the Lustrous', 'Go back to volume one after you finish and try to recognize Phos.'],
  ['mochi', 'Haikyu!!', 'It gives the teams that lose in the first round a whole chapter. That is when I knew.'],
  ['Kappa', 'Dorohedoro', 'Filthy, violent and the coziest thing I have read all year. I want gyoza.'],
  ['screentone', 'Pluto', 'North No. 2 and the piano. Three chapters, and it could have been the whole book.'],
  ['', "Girls' Last Tour", 'They reach the top, there is nothing there, and it was still worth the climb.'],
];

export const UNREVIEWED_TITLES_BY_NICKNAME = {
  Tanuki: ['Mushishi', 'Nana', 'Vagabond', 'Grand Blue Dreaming', 'Look Back', 'Haikyu!!'],
  Kappa: ['Monster', 'Berserk', 'One Piece', 'Blue Period'],
  Kitsune: ['Blue Lock', 'Delicious in Dungeon'],
  mochi: ['Vinland Saga', 'Witch Hat Atelier', 'Blue Box', 'Monster'],
};

export const TITLE_REQUESTS = [
  { nickname: 'mochi', title: 'Skip and Loafer', author: 'Misaki Takamatsu' },
  { nickname: '', title: 'Dungeon Meshi' },
  {
    nickname: 'Tanuki',
    title: 'Hirayasumi',
    author: 'Keigo Shinzo',
    note: 'Published in English under the same name.',
  },
];

export const SPAM_REVIEW = [
  'free4u',
  'Blue Lock',
  'read every chapter FREE at my site, link in my name',
];
