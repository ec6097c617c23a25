export { BibleHome } from './bible-home';
export { PassageScreen } from './passage-screen';
