import './coveredScreens.css';
import './fieldMessages.css';
