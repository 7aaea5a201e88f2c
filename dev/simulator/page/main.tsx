import { createRoot } from 'react-dom/client';
import { startSimulator } from './simulator';
import './simulator.css';
import { SimulatorPage } from './SimulatorPage';

window.simulator = await startSimulator();
createRoot(document.body.appendChild(document.createElement('main'))).render(<SimulatorPage />);
