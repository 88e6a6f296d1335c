import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_DESK_WIDTH = 800;

// A phone-sized window, such as the desk's own iframe, shows the app alone.
const Page = window.innerWidth < MIN_DESK_WIDTH ? (await import('./Phone')).Phone : (await import('./Desk')).Desk;
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')!).render(<Page />);
