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
    drinking fountain, fountain, tap, water tap, water point, bubbler, drink,
    thirsty, refill, refill my bottle, fill my bottle, fill my water bottle,
    fill up my bottle, fill up my water bottle, top up my bottle, parched,
    dehydrated, out of water, top up my water bottle`),
  toilets: parsePhrases(`toilet, restroom, rest room, bathroom, washroom, loo,
    wc, lavatory, ladies, gents, ladies room, mens room, pee, wee,
    convenience, baby changing, change a nappy, change a diaper, changing,
    change the baby, spend a penny, disabled toilet, accessible toilet`),
  bench: parsePhrases(`bench, benches, park bench, seat, sit, sit down, rest,
    rest stop, break, breather, picnic table, tired, my feet hurt, my legs hurt,
    catch my breath, exhausted, worn out, rest my legs, rest my feet`),
  food: parsePhrases(`food, eat, hungry, starving, snack, lunch, dinner,
    breakfast, bite, bite to eat, restaurant, bakery, bakeries, sandwich, pub,
    ice cream, takeaway, takeout, peckish, cake, pizza, fish and chips, meal`),
  pharmacy: parsePhrases(`pharmacy, pharmacies, chemist, drugstore,
    drug store, medicine, prescription, my prescription, painkiller, plaster, band aid, sunscreen, sun cream`),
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
  find, find me, find us, search for, look for, nearest, closest, pop into,
  pop to, nip to, nip into, call at, call in at, drop by, pass by, go by,
  head for, head over to, go over to, point me to, send me to, directions for,
  add a stop at, make a stop at, how far is, how far to, local`);

/** These can also ask about a person or a thing: "where is Sarah". What follows must look like a place. */
export const LOOKUP_PHRASES = parsePhrases(`where is, wheres, where are,
  looking for, is there, are there, any, need, want`);

/** These follow the target, and make a lookup one for a place: "is there a launderette nearby". */
export const PROXIMITY_PHRASES =
  parsePhrases(`nearby, near by, near me, near here,
  near us, around here, round here, close by, close to me, close to here, to here,
  in the area, on the way, on my way, on our way, along the way, on the route,
  en route`);

/** With one of these, or a category's phrase, a name looks like a place. */
export const PLACE_WORDS = parsePhrases(`bank, atm, cash machine, cashpoint,
  post office, post box, postbox, library, museum, gallery, church, mosque,
  synagogue, temple, cathedral, school, college, university, nursery, hospital,
  clinic, doctor, surgery, dentist, vet, police, hotel, inn, cinema, theatre,
  theater, pool, gym, centre, center, hall, market, mall, newsagent, butcher,
  garden, zoo, beach, river, lake, pond, castle, cemetery, taxi rank, bin,
  aldi, asda, boots, co op, costa, cvs, greggs, lidl, mcdonalds, morrisons,
  pret, sainsburys, starbucks, tesco, waitrose, walgreens, walmart`);

/** These can come before the target, in any number and order. */
export const LEADING_PHRASES = parsePhrases(`hey, hi, ok, okay, dapple, so,
  well, right, oh, actually, now, just, maybe, please, quick, quickly, really,
  very, a bit, urgently, can you, could you, would you, will you, can we,
  could we, can i, could i, do i, do you know, lets, let me, let us, i, we, im,
  i am, we are, ive, weve, i think, wanna,
  would like, id like, id love, wed like, fancy, could use, could do with, have to, got to,
  gotta, must, should, getting, feeling, dying for, gasping for, stop and, do you know if theres, desperate for, time for,
  time to, where, how, how about, what about,
  show me, tell me, help me, give me, get me, take me, take us, route me,
  guide me, lead me, bring me, navigate, go, head, get, grab, buy, have, take,
  use, catch, add, make, stop, to, for, at, somewhere, someplace, anywhere,
  something, place, spot, a, an, the, some, another,
  nearby, next, public, good, nice, cold, cup of, glass of, bottle of,
  drink of, sip of, number, yeah, yes, excuse me, would love, kill for,
  id kill for, feel like, any chance of, bursting for, which way is, run, ran,
  needs, wants, he needs, she needs, my son, my daughter, baby, my baby, kids,
  my kids, dog, dog is, my dog, my dog is, my legs are, my feet are, shady, shaded,
  sorry, alright, also, think, reckon, i guess, id better, wed better, shall we,
  may i, might, going to, gonna, about to, ready to, ready for, if there is,
  if theres, do you know if, little, proper, decent, quite, rather,
  absolutely, desperately, badly, pick up, pop, nip, visit, my husband, my wife,
  my mum, my mom, my dad, my friend, the little one, toddler, children,
  where i can, where we can, i can, we can, that sells, spot of, bit of, slice of, piece of,
  wouldnt mind, quickest, shortest, fastest, best, way, whats, kids are, children are`);

/** These can follow the target. */
export const TRAILING_PHRASES = parsePhrases(`please, thanks, thank you, now,
  right now, soon, quick, quickly, urgently, asap, first, instead, as a stop, stop, are,
  from here, around, about, near, again, too, next, at all, open,
  for a sec, for a second, for five minutes, for the baby, for my son,
  for my daughter, i can use, we can use, as soon as possible, right away,
  for me, for us, for a bit, for a while, for a minute,
  for a moment, for the dog, for my dog, for the kids, if possible,
  if you can, somewhere, anywhere, is, dapple, and, please love, mate, cheers,
  very much, badly, really badly, in the shade, thats open, would be nice,
  would be good, would be great`);

/** These say where someone is. "I'm home" must not turn the walk around. */
export const LOCATION_STATEMENTS = parsePhrases(`im, i am, we are, kids are,
  children are, dog is, my dog is`).flatMap(subject =>
  ['at', 'home', 'back'].map(word => `${subject} ${word}`),
);

/** These mention a target without asking for it: "we have water", "nice park". "I have to pee" asks. */
export const REMARK_PATTERN =
  /^((i|we) have (?!to |got to |run )|(nice|good) \w+$)/;

/** This asks for a figure, and the answer must not be to turn the walk around. */
export const DISTANCE_QUESTION_PATTERN = /\bhow far\b/;

export const ARTICLES = parsePhrases('a, an, the, to');

/** With one of these, the words of the leading phrases can come in any order: "I could really do with". */
export const REQUEST_WORDS =
  parsePhrases(`need, needs, want, wants, id, wed, could,
  can, where, which, find, if`);

/** These ask a companion, not the app: "do you want a coffee". */
export const OFFER_PATTERN = /\b(do|would) you (want|need|like|fancy)\b/;

export const CONJUNCTIONS = parsePhrases('and, or, plus');

/** After a conjunction, these start a second wish and not the rest of a name: "a tea and a biscuit". */
export const INDEFINITE_WORDS = parsePhrases(
  'a, an, some, something, somewhere',
);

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
  which, busy, minute, minutes, hour, hours, miles, anyone, anybody, someone,
  somebody, everyone, nobody, nothing, theres, lives, live, lived, gone, mum, mummy, mom,
  mommy, dad, daddy, grandma, grandpa, granny, grandad`);

/** Before a street type, one of these makes a remark: "steep hill". */
export const DESCRIPTIVE_WORDS = parsePhrases(`steep, quiet, noisy, big, wrong,
  beautiful, pretty, dangerous, narrow, muddy, slippery, icy, bumpy, crowded,
  empty, dark, horrible, same, other, different`);

/** A name that ends in one of these is an address even without "take me to". */
export const STREET_TYPES = parsePhrases(`street, st, road, rd, avenue, ave,
  lane, ln, boulevard, blvd, square, terrace, crescent, court, grove, gardens,
  quay, hill, park, bridge, station, str, strasse, platz, weg, allee, gasse`);

/** A street's name in one word: "Bismarckplatz". */
export const COMPOUND_STREET_PATTERN = /(strasse|platz|allee|gasse)$/;

/** Street types that are also everyday words, as in "long walk". They make an address only with a house number. */
export const AMBIGUOUS_STREET_TYPES = parsePhrases(
  'close, drive, place, row, walk, way',
);
