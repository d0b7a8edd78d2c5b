import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';

// Takes the inactive tabs out of the page, as a phone does.
enableScreens();

// Asks the browser not to evict the database when space runs low.
void navigator.storage?.persist();

createRoot(document.getElementById('root')!).render(<App />);

// Well after start-up, caches the PDF writer without running it, so that an open
// page can still make a PDF once its server is gone.
setTimeout(() => {
  for (const link of document.querySelectorAll('link[data-later]')) {
    link.setAttribute('rel', 'prefetch');
  }
}, 5000);
