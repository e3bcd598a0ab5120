import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';

import type { Venue } from '@/lib/shows/venue';

import { pickDistinctItems, pickInteger, pickItem, type Random } from './random';

function splitList(text: string): string[] {
  return text.split(/,\s+/);
}

const SUBJECTS = splitList(`my landlord, my fiancée, the dentist, a barista, my mother, Zoë, the bouncer, my niece,
  a raccoon, Uncle José, my therapist, the pilot, a toddler, my roommate, the maître d’, Grandpa, the intern, Søren,
  my ex, a mall cop, the vet, my boss, the neighbour, a magician, the lifeguard, Renée, my accountant, the DJ`);
const VERBS = splitList(`ruins, explains, returns, apologizes for, reviews, hides, microwaves, googles, inherits,
  cancels, borrows, insures, forgets, rehearses, defends, alphabetizes, smuggles, regifts, interrogates, sublets`);
const OBJECTS = splitList(`a piñata, the thermostat, my résumé, crème brûlée, a gym membership, the group chat,
  jury duty, an air fryer, the wedding toast, a jalapeño, my password, oat milk, a parking ticket, the smoke alarm,
  a timeshare, my sourdough, the tip screen, a kayak, my credit score, the self-checkout, a déjà vu, my passport,
  an escape room, the leftovers, a podcast, my horoscope, a doppelgänger, the Wi-Fi, a treadmill, my tax refund`);
const SETTINGS = splitList(`at the airport, in Montréal, on a first date, at a funeral, in the café, at 3 a.m.,
  during yoga, on the night bus, in São Paulo, at customs, in the waiting room, over brunch, on a cruise, in Zürich`);
const ASIDES = splitList(`Who does that?, That’s not a metaphor., (Pause.), I’m forty., “It’s fine.”, Twice.,
  Act it out 🎤, Nobody clapped…, Tag: with a coupon., Callback to the opener., 100% true., Too long? Trim it.`);
const TOPICS = splitList(`Family, Dating, Work, Travel, Food, Money, Health, Technology, Pets, Crowd work, Opener,
  Closer, Clean, Getting older, Driving, School, Weddings, Sports, Québec, Roommates, Holidays, Cafés, Weather, Music`);

const VENUE_ADJECTIVES = splitList(`Rusty, Velvet, Crooked, Blue, Laughing, Tipsy, Brass, Little, Electric, Café`);
const VENUE_NOUNS = splitList(`Anchor, Cellar, Lantern, Goat, Attic, Théâtre, Parlour, Fox, Cabaret, Barrel, Owl`);
const LOCATIONS = [
  { city: 'Toronto', state: 'ON' },
  { city: 'Montréal', state: 'QC' },
  { city: 'Chicago', state: 'IL' },
  { city: 'Austin', state: 'TX' },
  { city: 'San José', state: 'CA' },
  { city: 'Halifax', state: 'NS' },
  { city: 'Denver', state: 'CO' },
  { city: 'Trois-Rivières', state: 'QC' },
];

const ASIDE_PROBABILITY = 0.25;
const LINE_BREAK_PROBABILITY = 0.3;

export function generateTitle(random: Random): string {
  return upperFirst(`${pickItem(random, OBJECTS)} ${pickItem(random, SETTINGS)}`);
}

function generateSentence(random: Random): string {
  if (random() < ASIDE_PROBABILITY) return pickItem(random, ASIDES);
  const subject = upperFirst(pickItem(random, SUBJECTS));
  return `${subject} ${pickItem(random, VERBS)} ${pickItem(random, OBJECTS)} ${pickItem(random, SETTINGS)}.`;
}

/** The lengths are distributed exponentially: most are below `meanLength`, and a few are many times that. */
export function generateNotes(random: Random, meanLength: number): string {
  const length = meanLength * Math.min(-Math.log(1 - random()), 12);
  const parts: string[] = [];
  for (let characterCount = 0; characterCount < length;) {
    const part = generateSentence(random) + (random() < LINE_BREAK_PROBABILITY ? '\n' : ' ');
    parts.push(part);
    characterCount += part.length;
  }
  return parts.join('').trimEnd();
}

export function generateTopics(random: Random): string[] {
  return pickDistinctItems(random, TOPICS, pickInteger(random, 0, 3), 2);
}

export function generateVenues(random: Random, venueCount: number): Venue[] {
  return times(venueCount, () => ({
    venueName: `${pickItem(random, VENUE_ADJECTIVES)} ${pickItem(random, VENUE_NOUNS)}`,
    ...pickItem(random, LOCATIONS),
  }));
}
