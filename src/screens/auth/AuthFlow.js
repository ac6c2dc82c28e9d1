import { useSelector } from 'react-redux';
import { selectUser } from '../../store/sessionSlice';
import ChooseBusinessScreen from './ChooseBusinessScreen';
import SignInScreen from './SignInScreen';

/** Shown whenever no business is open. */
export default function AuthFlow() {
  return useSelector(selectUser) ? <ChooseBusinessScreen /> : <SignInScreen />;
}
