/** The accounts of the simulated controllers that require a login. */
export const TEST_LOGINS = {
    operator: { username: 'operator', password: 'chilled-water', role: 'operator' },
    viewer: { username: 'viewer', password: 'look-only', role: 'viewer' },
};
