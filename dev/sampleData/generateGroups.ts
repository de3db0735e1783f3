import {splitIntoChunks} from '@helpers/collections';
import {PROFILES, type Person} from './profiles';

const FIRST_NAMES =
  'Ada Ben Cora Dev Elsa Finn Gia Hugo Ivy Jon Kai Lena Milo Nia Omar Pia Quinn Rui Sana Tess Uma Vik Wren Yara Zane'.split(
    ' ',
  );
const LAST_NAMES =
  'Abbott Bauer Chen Diaz Evans Fofana Gupta Haas Ito Jones Khan Lopez Moreau Novak Osei Park Rossi Silva Torres Ueda Vance Wong Young Zhang'.split(
    ' ',
  );
const GROUP_SIZE = 4;

/** Distinct invented clients, up to 600, in groups of four. */
export function generateGroups(clientCount: number): Person[][] {
  const profiles = Object.values(PROFILES);
  const people = Array.from({length: clientCount}, (_, index) => ({
    firstName: FIRST_NAMES[index % FIRST_NAMES.length]!,
    lastInitialOrName: LAST_NAMES[index % LAST_NAMES.length]!,
    ageMonths: 48 + ((index * 7) % 100),
    profile: profiles[index % profiles.length]!,
  }));
  return splitIntoChunks(people, GROUP_SIZE);
}
