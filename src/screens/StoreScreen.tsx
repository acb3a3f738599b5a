import { StoreLayout } from '../components/store/StoreLayout';

export function StoreScreen() {
  return <StoreLayout />;
}
