export {AppLockGate} from './components/AppLockGate';
export {AppLockSwitch} from './components/AppLockSwitch';
export {trackSystemPrompts} from './helpers/trackSystemPrompts';
