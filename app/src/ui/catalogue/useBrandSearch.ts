import { hasAllTerms, queryTermsOf, type Brand } from '@bahane/domain';
import { catalogueApi } from '../../core/catalogue';
import { useDebounced } from './useDebounced';

/** Brands whose names begin with the typed words. Earlier results narrow while the next ones come. */
export function useBrandSearch(text: string): Brand[] {
  const asked = queryTermsOf(useDebounced(text));
  const { data = [] } = catalogueApi.useSearchBrandsQuery(asked, { skip: asked.length === 0 });
  const typed = queryTermsOf(text);
  return typed.length > 0 ? data.filter(({ name }) => hasAllTerms([name], typed)) : [];
}
