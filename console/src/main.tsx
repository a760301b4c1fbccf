import { createRoot } from 'react-dom/client';

import { Logo } from './components/Logo';
import './global.css';

createRoot(document.getElementById('root')!).render(<Logo className="size-12 text-accent" />);
