import mountainPattern from '../assets/images/cover-pattern-1.png';
import burstPattern from '../assets/images/cover-pattern-2.png';
import wavePattern from '../assets/images/cover-pattern-3.png';
import starPattern from '../assets/images/cover-pattern-4.png';
import cityPattern from '../assets/images/cover-pattern-5.png';
import slashPattern from '../assets/images/cover-pattern-6.png';

const PATTERNS = [
  mountainPattern,
  burstPattern,
  wavePattern,
  starPattern,
  cityPattern,
  slashPattern,
];

const GRADIENTS_BY_NAME = {
  coral: ['#FF9A76', '#B83A5E'],
  teal: ['#5FD0C5', '#1F5C8F'],
  violet: ['#B79CFF', '#4B36A8'],
  amber: ['#FFC861', '#BE4A22'],
  blue: ['#7FB2FF', '#2C3A9E'],
  pink: ['#FF9EC4', '#8E3A96'],
  green: ['#9AD982', '#1F7565'],
  crimson: ['#F2606B', '#5A1B45'],
};
const GRADIENTS = Object.values(GRADIENTS_BY_NAME);

export const COVER_ASPECT_RATIO = 12 / 17;

export const ILLUSTRATION_ART = {
  left: { gradient: GRADIENTS_BY_NAME.blue, pattern: wavePattern },
  center: { gradient: GRADIENTS_BY_NAME.coral, pattern: mountainPattern },
  right: { gradient: GRADIENTS_BY_NAME.violet, pattern: starPattern },
};

const hashText = (text) =>
  [...text].reduce((hash, character) => (hash * 199 + character.codePointAt(0)) % 1_000_003, 0);

export const getCoverArt = (title) => {
  const hash = hashText(title);
  return {
    gradient: GRADIENTS[hash % GRADIENTS.length],
    pattern: PATTERNS[Math.floor(hash / GRADIENTS.length) % PATTERNS.length],
  };
};

/** Returns the darker gradient color for a title or a nickname. */
export const getIdentityColor = (text) => getCoverArt(text).gradient[1];
