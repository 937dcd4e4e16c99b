export { SignInScreen as default } from '../src/signIn/SignInScreen';
