import { useController } from '../hooks/useStores.js';
import RedirectToList from './RedirectToList';

/** Renders `children` while a session exists. A deep link without one lands on the list. */
export default function RequireSession({ children }) {
    return useController() ? children : <RedirectToList />;
}
