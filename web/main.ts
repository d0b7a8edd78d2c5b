// The database gets a head start on the much larger app.
import '../src/api/database/openDriver';

void import('./showApp');

// Fonts would otherwise load after the first layout, and force a second.
document.fonts.forEach(({ family }) => document.fonts.load(`1em ${family}`));

// Asks the browser not to evict the database when space runs low.
void navigator.storage?.persist();

// Well after start-up, caches the PDF writer without running it, so that an open
// page can still make a PDF once its server is gone.
setTimeout(() => {
  for (const link of document.querySelectorAll('link[data-later]')) {
    link.setAttribute('rel', 'prefetch');
  }
}, 5000);
