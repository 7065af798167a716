import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/ServicesContext';

export type Price =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; text: string };

/** Reads the unlock's price from the store on mount, and again after each `reloadPrice`. */
export function usePrice(): { price: Price; reloadPrice: () => void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      billing.getPrice().then(
        text => setPrice({ status: 'loaded', text }),
        () => setPrice({ status: 'failed' }),
      );
    }
  }, [billing, isLoading]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
