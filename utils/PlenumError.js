/** The one error class of the app. Callers branch on `code`; `message` is for developers. */
export class PlenumError extends Error {
    /**
     * @param {string} code A value of ErrorCode.
     * @param {string} message Technical description that names the parameters and values.
     * @param {{details?: object, cause?: unknown}} [options]
     */
    constructor(code, message, { details = {}, cause } = {}) {
        super(message, { cause });
        this.name = 'PlenumError';
        this.code = code;
        this.details = details;
    }
}
