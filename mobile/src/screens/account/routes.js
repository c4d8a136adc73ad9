import { CreditScreen } from './CreditScreen.jsx';
import { DeleteAccountScreen } from './DeleteAccountScreen.jsx';
import { SignInScreen } from './SignInScreen.jsx';
import { WelcomeScreen } from './WelcomeScreen.jsx';

export const routes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Credit', component: CreditScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
