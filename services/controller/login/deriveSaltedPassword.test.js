import { pbkdf2Sync } from 'node:crypto';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { deriveSaltedPassword } from './deriveSaltedPassword.js';

const PARAMETERS = { password: 'pencil', salt: Uint8Array.of(1, 2, 3), iterationCount: 20 };
const EXPECTED_KEY = Uint8Array.from(pbkdf2Sync('pencil', PARAMETERS.salt, 20, 32, 'sha256'));

/** Makes each reading of the clock 10 ms later, as on a slow phone. */
function simulateSlowProcessor() {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
}

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test('lets timers run during a slow derivation', async () => {
    simulateSlowProcessor();
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    expect(await deriveSaltedPassword(PARAMETERS)).toEqual(EXPECTED_KEY);
    expect(onTimer).toHaveBeenCalled();
});

test('needs no timer when it ends within one time slice', async () => {
    jest.useFakeTimers();

    expect(await deriveSaltedPassword(PARAMETERS)).toEqual(EXPECTED_KEY);
});

test('stops when the signal aborts', async () => {
    simulateSlowProcessor();
    const abortController = new AbortController();

    const derivation = deriveSaltedPassword(PARAMETERS, { signal: abortController.signal });
    abortController.abort();

    await expect(derivation).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
});
