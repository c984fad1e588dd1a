import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserPlatform } from './adapters';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root".');
}

createRoot(rootElement).render(<App platform={browserPlatform} apiBaseUrl="/api" />);
