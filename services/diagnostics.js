import { ErrorCode } from '../constants/errorCodes.js';

const ERROR_CODES = new Set(Object.values(ErrorCode));
// A route pattern such as site/(tabs)/equipment/[pageId]. It cannot hold an address or a value.
const SCREEN_NAME_PATTERN = /^[a-z/()[\]+_-]{1,80}$/i;

/**
 * Anonymous diagnostics: the app version, a screen name and an error code, and nothing else.
 * @param {object} dependencies
 * @param {((event: object) => Promise<void>)|null} dependencies.sender null without an endpoint.
 */
export function createDiagnostics({ sender, appVersion, isEnabled }) {
    let currentScreenName = null;

    return {
        /** Names the screen of later events that have no `screenName`. */
        setScreenName(screenName) {
            currentScreenName = screenName;
        },

        /**
         * @param {{screenName?: string, errorCode?: string}} event Other fields are ignored.
         * @returns {Promise<boolean>} Whether the event was delivered. It never rejects.
         */
        async send({ screenName = currentScreenName, errorCode }) {
            if (!sender || !isEnabled()) {
                return false;
            }
            const isRoutePattern = SCREEN_NAME_PATTERN.test(screenName ?? '');
            const [delivery] = await Promise.allSettled([
                sender({
                    appVersion,
                    screenName: isRoutePattern ? screenName : null,
                    errorCode: ERROR_CODES.has(errorCode) ? errorCode : null,
                }),
            ]);
            return delivery.status === 'fulfilled';
        },
    };
}
