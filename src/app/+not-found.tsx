export { MissingScreen as default } from '../widgets/missing-screen/MissingScreen';
