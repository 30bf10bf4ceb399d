import { createContext, useContext } from 'react';

export const ReviewContext = createContext(null);

/** Returns the state of useReviewState, which the screens under /create-screens share. */
export function useReview() {
    return useContext(ReviewContext);
}
