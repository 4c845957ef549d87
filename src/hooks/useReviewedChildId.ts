import { createContext, useContext } from 'react';

/** Inside it, media is requested as the data of this child, to which the visibility matrix does not apply. */
export const ReviewedChildContext = createContext<string | undefined>(undefined);

export function useReviewedChildId(): string | undefined {
  return useContext(ReviewedChildContext);
}
