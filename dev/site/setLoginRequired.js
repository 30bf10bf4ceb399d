import { installLogin, removeLogin } from '../simulator/login/installLogin.js';
import { TEST_LOGINS } from './testLogins.js';

/** Makes `device` require one of the test logins, or none. Either ends its current logins. */
export function setLoginRequired(device, isLoginRequired) {
    removeLogin(device);
    if (isLoginRequired) {
        installLogin(device, { accounts: Object.values(TEST_LOGINS) });
    }
}
