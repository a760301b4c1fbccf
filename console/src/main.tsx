import { createApiClient, createClinicianSocket } from '@sorrel/api-client';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import './global.css';
import type { Adapters } from './services/adapters';

const baseUrl = window.location.origin;

const adapters: Adapters = {
  createApi: (token) => createApiClient({ baseUrl, getToken: () => token }),
  createSocket: (token) => createClinicianSocket({ baseUrl, getToken: () => token }),
  // Clinic computers are shared, so neither the token nor a draft outlives the tab.
  storage: window.sessionStorage,
};

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App adapters={adapters} />
  </StrictMode>,
);
