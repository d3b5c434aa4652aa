import { xor } from 'es-toolkit';
import { create } from 'zustand';

export const GUIDE_VIEWS = ['gallery', 'alphabet', 'family'] as const;
export type GuideView = (typeof GUIDE_VIEWS)[number];

interface GuideState {
  view: GuideView;
  query: string;
  /** Families that the user has flipped: opened while browsing, or closed while searching. */
  flippedFamilies: string[];
  /** A family that the list is yet to scroll to. */
  familyToReveal: string | null;
}

export const useGuide = create<GuideState>(() => ({
  view: 'gallery',
  query: '',
  flippedFamilies: [],
  familyToReveal: null,
}));

export const setGuideView = (view: GuideView): void => useGuide.setState({ view });

export const setGuideQuery = (query: string): void =>
  useGuide.setState({ query, flippedFamilies: [] });

export const flipFamily = (family: string): void =>
  useGuide.setState(({ flippedFamilies }) => ({ flippedFamilies: xor(flippedFamilies, [family]) }));

export const revealFamily = (family: string): void =>
  useGuide.setState({
    view: 'family',
    query: '',
    flippedFamilies: [family],
    familyToReveal: family,
  });

export const familyRevealed = (): void => useGuide.setState({ familyToReveal: null });
