import { parsePastedQuery } from '../domain/pastedQuery';
import { useStores } from '../stores/storesContext';
import { usePlan } from './usePlan';

/** Returns a function that fills the query form from text, and reports whether it did. */
export function usePasteQuery(): (text: string) => boolean {
  const { neighbourhoods } = usePlan();
  const { queryForm } = useStores();
  return (text) => {
    const parsed = parsePastedQuery(text, neighbourhoods);
    if (typeof parsed === 'string') {
      queryForm.setState({ notice: parsed });
      return false;
    }
    const errors = parsed.neighbourhoodId === null ? { neighbourhood: 'required' as const } : {};
    queryForm.setState({ ...parsed, errors, notice: 'pasted' });
    return true;
  };
}
