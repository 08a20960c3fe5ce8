export { useFeedback, type Feedback } from './context';
export { FeedbackProvider } from './FeedbackProvider';
