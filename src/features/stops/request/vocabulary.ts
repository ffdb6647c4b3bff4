import type { PlaceCategory } from '../../../api/types';

/** Phrases are in the form that `splitWords` produces: lower case, without accents or apostrophes. */
function parsePhrases(list: string): string[] {
  return list.split(',').map(phrase => phrase.trim());
}

export type Target = PlaceCategory | 'home';

/** What a whole request can ask for. A final "s" is ignored, so plurals need no entry. */
export const TARGET_PHRASES: Record<Target, string[]> = {
  coffee: parsePhrases(`coffee, coffee shop, coffeeshop, coffee house,
    coffee place, coffee break, coffee bar, cafe, espresso, latte, cappuccino,
    flat white, tea, tea room, tearoom, tea shop, cuppa, caffeine, hot drink`),
  water: parsePhrases(`water, drinking water, tap water, water fountain,
    drinking fountain, fountain, water tap, water point, bubbler, drink,
    thirsty, refill, refill my bottle, fill my bottle, fill my water bottle,
    fill up my bottle, fill up my water bottle, top up my bottle, parched,
    dehydrated, out of water, top up my water bottle`),
  toilets: parsePhrases(`toilet, restroom, rest room, bathroom, washroom, loo,
    wc, lavatory, ladies, gents, ladies room, mens room, pee, wee,
    convenience, baby changing, change a nappy, change a diaper, changing,
    spend a penny, disabled toilet, accessible toilet`),
  bench: parsePhrases(`bench, park bench, seat, sit, sit down, rest, rest stop,
    break, breather, picnic table, tired, my feet hurt, my legs hurt,
    catch my breath, exhausted, worn out, rest my legs, rest my feet`),
  food: parsePhrases(`food, eat, hungry, starving, snack, lunch, dinner,
    breakfast, bite, bite to eat, restaurant, bakery, bakeries, sandwich, pub,
    ice cream, takeaway, takeout, peckish`),
  pharmacy: parsePhrases(`pharmacy, pharmacies, chemist, drugstore,
    drug store, medicine, plaster, band aid, sunscreen, sun cream`),
  grocery: parsePhrases(`grocery, groceries, grocer, grocery store,
    supermarket, shop, store, corner shop, convenience store, bodega`),
  park: parsePhrases('park, dog park, green space'),
  playground: parsePhrases('playground, play ground, play area, play park'),
  transit: parsePhrases(`bus, bus stop, bus station, train, train station,
    railway station, station, tram, tram stop, subway, subway station, metro,
    metro station, tube, tube station, underground, transport, transportation,
    transit`),
  home: parsePhrases(`home, back, back home, start, back to the start,
    back to start, starting point, where i started, where we started,
    back to where i started, back to where we started, turn back,
    turn around, turn round`),
};

/** After one of these, any name is taken as a place to search for. */
export const NAVIGATION_PHRASES = parsePhrases(`route me to, route us to,
  route to, take me to, take us to, get me to, get us to, guide me to,
  lead me to, walk me to, bring me to, direct me to, navigate to,
  navigate me to, go to, head to, walk to, get to, stop at, stop by,
  stop off at, swing by, go via, go past, detour to, directions to, way to,
  where is, wheres, find, find me, find us, search for, look for, looking for,
  nearest, closest`);

/** These can come before the target, in any number and order. */
export const LEADING_PHRASES = parsePhrases(`hey, hi, ok, okay, dapple, so,
  well, right, oh, actually, now, just, maybe, please, quick, quickly, really,
  very, a bit, urgently, can you, could you, would you, will you, can we,
  could we, can i, could i, do i, do you know, lets, let me, let us, i, we, im,
  i am, we are, ive, i think, need, want, wanna,
  would like, id like, id love, wed like, fancy, could use, could do with, have to, got to,
  gotta, must, should, getting, feeling, dying for, desperate for, time for,
  time to, is there, are there, where, where are, how, how about, what about,
  show me, tell me, help me, give me, get me, take me, take us, route me,
  guide me, lead me, bring me, navigate, go, head, get, grab, buy, have, take,
  use, catch, add, make, stop, to, for, at, somewhere, someplace, anywhere,
  something, place, spot, a, an, the, some, any, another,
  nearby, next, local, public, good, nice, cold, cup of, glass of, bottle of,
  drink of, sip of, number, yeah, yes, excuse me, would love, kill for,
  id kill for, feel like, any chance of, bursting for, which way is, run, ran,
  needs, wants, he needs, she needs, my son, my daughter, baby, my baby, kids,
  my kids, dog, dog is, my dog, my dog is, my legs are, my feet are, shady, shaded`);

/** These can follow the target. */
export const TRAILING_PHRASES = parsePhrases(`please, thanks, thank you, now,
  right now, soon, quick, quickly, urgently, asap, first, instead, nearby,
  near by, near me, near here, near us, around here, round here, close by,
  close to me, on the way, on my way, along the way, on the route, en route,
  as a stop, for me, for us, for a bit, for a while, for a minute,
  for a moment, for the dog, for my dog, for the kids, if possible,
  if you can, somewhere, anywhere, is, dapple, and, please love, mate, cheers,
  very much, badly, really badly, in the shade, thats open, would be nice,
  would be good, would be great`);

/** These say where the speaker is. "I'm home" must not turn the walk around. */
export const LOCATION_STATEMENTS = ['im', 'i am', 'we are'].flatMap(subject =>
  ['at', 'home', 'back'].map(word => `${subject} ${word}`),
);

/** These mention a target without asking for it: "we have water", "nice park". "I have to pee" asks. */
export const REMARK_PATTERN =
  /^((i|we) have (?!to |got to |run )|(nice|good) \w+$)/;

export const ARTICLES = parsePhrases('a, an, the, to');

export const HESITATIONS = parsePhrases('um, umm, uh, uhh, er, erm, hmm, ah');

/** A request can start at one of these after a remark: "it's hot, take me home". */
export const CLAUSE_OPENERS = parsePhrases(`i, im, id, we, can, could, where,
  wheres, is, take, find, lets`);

/** What follows one of these is a reason, not part of the target. */
export const CLAUSE_CLOSERS = parsePhrases('because, cause, before, then');

export const NEGATIONS = parsePhrases(`no, not, dont, didnt, doesnt, never,
  wont, cancel`);

/** A negation before one of these describes the speaker: "I don't feel well". */
export const CONDITION_WORDS = parsePhrases('feel, feeling, well');

/** A place name has none of these, so they mark conversation. */
export const CONVERSATION_WORDS = parsePhrases(`i, im, me, my, you, your, he,
  him, his, she, her, we, us, they, them, it, its, is, are, was, were, this,
  that, what, out, today, tomorrow, yesterday, sleep, bed, lovely, nice,
  which, busy, minute, minutes`);

/** A name that ends in one of these is an address even without "take me to". */
export const STREET_TYPES = parsePhrases(`street, st, road, rd, avenue, ave,
  lane, ln, drive, boulevard, blvd, place, square, terrace, crescent, court,
  row, way, walk, grove, close, gardens, quay, hill, park, bridge, station,
  str, strasse, platz, weg, allee, gasse`);
