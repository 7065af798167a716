import { buildCutting } from '../../../dev/testing/sampleCuttings';
import { groupByName } from '../nameGroups';
import { findNameSuggestions, MAX_SUGGESTION_COUNT } from '../nameSuggestions';

/** `plantNames` are in order of creation. */
function getSuggestions(plantNames: string[], input: string): string[] {
  const aggregates = plantNames.map((parentPlant, index) =>
    buildCutting({ parentPlant, currentDay: 60 - index }),
  );
  return findNameSuggestions(groupByName(aggregates, 'parentPlant').values(), input);
}

it('suggests the most recent names first while the input is empty', () => {
  expect(getSuggestions(['Hoya', 'Pilea'], '')).toEqual(['Pilea', 'Hoya']);
});

it('matches regardless of case, accents and spacing', () => {
  expect(getSuggestions(['Grüne Lilie', 'Hoya'], ' GRUNE  l')).toEqual(['Grüne Lilie']);
});

it('suggests one name for several spellings of a plant', () => {
  expect(getSuggestions(['POTHOS', 'póthos', 'Pothos'], 'po')).toEqual(['Pothos']);
});

it('ranks a prefix match above a more recent match inside a name', () => {
  expect(getSuggestions(['Pothos', 'Golden pothos'], 'po')).toEqual(['Pothos', 'Golden pothos']);
});

it('omits the name that is already typed', () => {
  expect(getSuggestions(['Pothos', 'Golden pothos'], 'Pothos')).toEqual(['Golden pothos']);
});

it('limits the number of suggestions', () => {
  const plantNames = Array.from({ length: 20 }, (_, index) => `Plant ${index}`);

  expect(getSuggestions(plantNames, '')).toHaveLength(MAX_SUGGESTION_COUNT);
});
