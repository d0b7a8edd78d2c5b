import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';

// Takes the inactive tabs out of the page, as a phone does.
enableScreens();

// Asks the browser not to evict the database when space runs low.
void navigator.storage?.persist();

createRoot(document.getElementById('root')!).render(<App />);
