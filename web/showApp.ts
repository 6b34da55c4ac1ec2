import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {holdTouchesForDragging} from './holdTouchesForDragging';
import './page.css';

holdTouchesForDragging();
createRoot(document.getElementById('root')!).render(createElement(App));
