import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';

// Hides the inactive tabs, as a phone does.
enableScreens();

createRoot(document.getElementById('root')!).render(<App />);
