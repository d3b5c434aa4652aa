import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { t } from '~/i18n';
import type { Catalogue } from '~/lib/catalogue';
import type { NameOrder, Species } from '~/lib/species';
import { useCatalogue } from './app';
import { reportFailure } from './notices';

export const NAME_ORDERS = ['english', 'latin'] as const;
export const TEXT_SIZE_CHOICES = ['large', 'extra_large'] as const;

interface Settings {
  name_order: NameOrder;
  text_size: (typeof TEXT_SIZE_CHOICES)[number];
  /** Null stands for "All states". */
  default_state: string | null;
  swipe_hint: 'due' | 'shown';
  compare_text: 'shown' | 'hidden';
}

const DEFAULTS: Settings = {
  name_order: 'english',
  text_size: 'large',
  default_state: null,
  swipe_hint: 'due',
  compare_text: 'shown',
};

export const useSettings = create(() => DEFAULTS);

/** Whatever is missing, unreadable or not a known value takes its default. */
export async function loadSettings(): Promise<void> {
  const stored = new Map(await AsyncStorage.multiGet(Object.keys(DEFAULTS)).catch(() => []));
  const read = <Name extends keyof Settings>(name: Name, known: readonly Settings[Name][]) =>
    known.find((value) => value === stored.get(name)) ?? DEFAULTS[name];
  useSettings.setState({
    name_order: read('name_order', NAME_ORDERS),
    text_size: read('text_size', TEXT_SIZE_CHOICES),
    default_state: stored.get('default_state') ?? null,
    swipe_hint: read('swipe_hint', ['due', 'shown']),
    compare_text: read('compare_text', ['shown', 'hidden']),
  });
}

/** The saved state can be checked only once the catalogue has named the states. */
export function forgetUnknownState({ states }: Catalogue): void {
  if (!states.has(useSettings.getState().default_state ?? ''))
    useSettings.setState({ default_state: null });
}

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): void {
  useSettings.setState({ [name]: value });
  AsyncStorage.setItem(name, value ?? '').catch(reportFailure(t('failed.saveSetting')));
}

export const useNameOrder = (): NameOrder => useSettings((settings) => settings.name_order);

export const useChosenState = (): string | null =>
  useSettings((settings) => settings.default_state);

/** Every species, A to Z by the name that the user has put first. */
export const useSortedSpecies = (): Species[] => useCatalogue().sorted[useNameOrder()];
