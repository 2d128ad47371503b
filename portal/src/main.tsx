import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { initialiseI18n } from './i18n/i18n';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root".');

initialiseI18n();
createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
