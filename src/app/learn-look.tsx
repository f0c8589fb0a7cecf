export { LearnLookScreen as default } from '../features/learn-look/learn-look-screen';
