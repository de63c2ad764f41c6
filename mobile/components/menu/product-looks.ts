import type { ProductKind } from '@warraq/domain/school';
import type { StationeryGroup } from '@warraq/domain/stationery';
import type { Subject } from '@warraq/domain/subjects';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const kindLooks: Record<ProductKind, Look> = {
  book: { icon: 'book-outline', tone: 'blue' },
  notes: { icon: 'document-text-outline', tone: 'violet' },
  stationery: { icon: 'pencil', tone: 'amber' },
  other: { icon: 'cube-outline', tone: 'green' },
};

export const stationeryLooks: Record<StationeryGroup, Look> = {
  paper: { icon: 'journal', tone: 'blue' },
  writing: { icon: 'pencil', tone: 'amber' },
  tools: { icon: 'cut', tone: 'green' },
  art: { icon: 'color-palette', tone: 'violet' },
};

export const subjectLooks: Record<Subject, Look> = {
  islamic_education: { icon: 'moon', tone: 'green' },
  arabic: { icon: 'book', tone: 'amber' },
  english: { icon: 'language', tone: 'red' },
  mathematics: { icon: 'calculator', tone: 'amber' },
  science: { icon: 'telescope', tone: 'blue' },
  physics: { icon: 'magnet', tone: 'blue' },
  chemistry: { icon: 'flask', tone: 'violet' },
  biology: { icon: 'leaf', tone: 'green' },
  social_studies: { icon: 'map', tone: 'red' },
  history: { icon: 'hourglass', tone: 'violet' },
  geography: { icon: 'earth', tone: 'blue' },
  sociology: { icon: 'people', tone: 'green' },
  philosophy: { icon: 'bulb', tone: 'red' },
  economics: { icon: 'stats-chart', tone: 'green' },
  ethics: { icon: 'heart', tone: 'violet' },
  computing: { icon: 'laptop', tone: 'grey' },
  earth_science: { icon: 'layers', tone: 'amber' },
  french: { icon: 'chatbubbles', tone: 'blue' },
  kurdish: { icon: 'chatbubbles', tone: 'green' },
  baath_crimes: { icon: 'newspaper', tone: 'grey' },
};
