import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_DESKTOP_WIDTH = 800;

// A phone-sized window, such as the desktop page's own iframe, shows the app alone.
const Page =
  window.innerWidth < MIN_DESKTOP_WIDTH ? (await import('./Phone')).Phone : (await import('./DesktopPage')).DesktopPage;
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')!).render(<Page />);
