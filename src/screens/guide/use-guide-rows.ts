import { useGalleryGrid } from '~/components/species/SpeciesTile';
import { searchSpecies } from '~/lib/search/search';
import { alphabetRows, familyRows, galleryRows, searchExtraRows } from '~/lib/species-rows';
import { useCatalogue } from '~/stores/app';
import { useGuide } from '~/stores/guide';
import { useChosenState, useNameOrder, useSortedSpecies } from '~/stores/settings';

export function useGuideRows() {
  const { view, query, flippedFamilies: flipped } = useGuide();
  const { families } = useCatalogue();
  const { columns } = useGalleryGrid();
  const order = useNameOrder();
  const result = searchSpecies(useSortedSpecies(), query, useChosenState());
  const { matches, filtered: searching } = result;

  const arrange = {
    gallery: () => galleryRows(matches, columns),
    alphabet: () => alphabetRows(matches, order),
    family: () => familyRows(matches, [...families.values()], { order, searching, flipped }),
  };
  return { rows: [...arrange[view](), ...searchExtraRows(result)], count: matches.length };
}
