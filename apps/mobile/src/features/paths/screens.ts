export { LessonScreen } from './lesson-screen';
export { PathDetail } from './path-detail';
export { PathList } from './path-list';
