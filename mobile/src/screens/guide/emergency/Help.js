// All that is not a call arrives in one download, after the calls are drawn. No page behind them then waits for a signal.
export { UnderCalls as default } from './components/UnderCalls';
export { HelpGuide, HelpGuides } from './pages/HelpGuides';
export { MedicalCardForm } from './pages/MedicalCardForm';
export { MedicalCards } from './pages/MedicalCards';
export { Phrases } from './pages/Phrases';
export { ReceiveCard } from './pages/ReceiveCard';
export { WhereToGo } from './pages/WhereToGo';
