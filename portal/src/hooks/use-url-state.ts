import { type NavigateOptions, useNavigate, useSearchParams } from 'react-router';

/** Null removes a parameter. */
type ParamChanges = Record<string, string | null>;

interface UrlState {
  searchParams: URLSearchParams;
  /** Returns the current query string with `changes`, for a link. */
  createSearch: (changes: ParamChanges) => string;
  updateParams: (changes: ParamChanges, options?: NavigateOptions) => void;
}

export function useUrlState(): UrlState {
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();

  function createSearch(changes: ParamChanges): string {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), ...changes });
    return `?${new URLSearchParams(entries.filter((entry): entry is [string, string] => entry[1] !== null))}`;
  }

  return {
    searchParams,
    createSearch,
    updateParams: (changes, options) => void navigate(createSearch(changes), options),
  };
}
